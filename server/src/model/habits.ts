/** What a provider's answers have shown of its ways, where no single stream can tell in time. */
export class Habits {
  /** If so, a stream that reaches `[DONE]` without one was broken off, as a gateway may hide. */
  givesFinishReason = false;
  /** True while every answer in prose has opened with unmarked reasoning. Unknown before the first. */
  private alwaysReasonedUnmarked: boolean | undefined;

  get reasonsUnmarked(): boolean {
    return this.alwaysReasonedUnmarked ?? false;
  }

  /** One ordinary answer settles it, so no learner can talk the model into delaying the others'. */
  sawProse({ reasonedUnmarked }: { reasonedUnmarked: boolean }): void {
    this.alwaysReasonedUnmarked = reasonedUnmarked && (this.alwaysReasonedUnmarked ?? true);
  }
}
