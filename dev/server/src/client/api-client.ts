/** Calls the API, and throws unless it answers with success. */
export class ApiClient {
  constructor(
    private readonly url: string,
    readonly token?: string,
  ) {}

  async send(method: string, path: string, body?: object, accept = 'application/json') {
    const response = await fetch(this.url + path, {
      method,
      headers: {
        accept,
        ...(body && { 'content-type': 'application/json' }),
        ...(this.token && { authorization: `Bearer ${this.token}` }),
      },
      body: JSON.stringify(body),
    });
    if (response.ok) return response;
    throw new Error(`${method} ${path} answered ${response.status}: ${await response.text()}`);
  }

  async call<Answer>(method: string, path: string, body?: object): Promise<Answer> {
    const response = await this.send(method, path, body);
    return (response.status === 204 ? undefined : await response.json()) as Answer;
  }
}
