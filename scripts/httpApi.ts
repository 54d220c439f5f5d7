import type { RouteInput, RouteName, RouteReply } from '../contract/api/routes';
import type { SessionReply } from '../contract/api/sessions';

export interface SignedIn {
  session: SessionReply;
}

/** A typed client for scripts. It renews expired tokens, and throws on any other refusal. */
export class HttpApi {
  constructor(readonly url: string) {}

  async call<Name extends RouteName>(
    person: SignedIn | null,
    route: Name,
    input?: RouteInput<Name>,
  ): Promise<RouteReply<Name>> {
    let response = await this.send(route, input, person);
    if (response.status === 401 && person) {
      const { refreshToken } = person.session;
      person.session = await this.call(null, 'POST /auth/refresh', { body: { refreshToken } });
      response = await this.send(route, input, person);
    }
    if (!response.ok) throw new Error(`${route}: ${response.status} ${await response.text()}`);
    return response.json();
  }

  /** On the stand-in only. Its clock runs on from the time given. */
  async setClock(time: number): Promise<void> {
    const response = await this.send('PUT /stand-in/clock', { body: { now: new Date(time) } });
    if (!response.ok) throw new Error(`The clock was not set: ${await response.text()}`);
  }

  private send(route: string, input: object = {}, person: SignedIn | null = null) {
    const { params, query, body } = input as Record<string, Record<string, string> | undefined>;
    const [method, pattern = ''] = route.split(' ');
    const address = new URL(
      pattern.replace(/:(\w+)/g, (_, name: string) => params?.[name] ?? ''),
      this.url,
    );
    address.search = new URLSearchParams(query).toString();
    return fetch(address, {
      method,
      body: body && JSON.stringify(body),
      headers: {
        ...(body && { 'content-type': 'application/json' }),
        ...(person && { authorization: `Bearer ${person.session.accessToken}` }),
      },
    });
  }
}
