import { ArtefactGate } from '@/components/Artefacts/ArtefactGate';
import { Reader } from '@/components/Reader/Reader';
import { RichText } from '@/components/RichText/RichText';
import { Card } from '@/components/ui/layout/Card';
import type { AppScreenProps } from '@/navigation/types';

export function SummaryScreen({ route }: AppScreenProps<'Summary'>) {
  return (
    <ArtefactGate artefactId={route.params.artefactId} type="summary">
      {(summary) => (
        <Reader artefact={summary} markdown={summary.payload.text}>
          <Card>
            <RichText text={summary.payload.text} />
          </Card>
        </Reader>
      )}
    </ArtefactGate>
  );
}
