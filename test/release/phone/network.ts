interface Request {
  method: string;
  url: string;
  headers: [string, string][] | Record<string, string>;
  data: { string?: string };
  responseType: string;
}

type AndroidRequest = [string, string, number, Request['headers'], Request['data'], string];

/** React Native's networking, over Node's. It reaches the one server and nothing else. */
export class Network {
  inFlight = 0;

  private lastId = 0;

  constructor(
    private readonly apiUrl: string,
    private readonly emit: (event: string, details: unknown) => void,
  ) {}

  readonly modules = {
    ios: {
      sendRequest: (request: Request, tellId: (id: number) => void) => {
        tellId(++this.lastId);
        void this.send(this.lastId, request);
      },
    },
    android: {
      sendRequest: (...[method, url, id, headers, data, responseType]: AndroidRequest) =>
        void this.send(id, { method, url, headers, data, responseType }),
    },
  };

  private async send(
    id: number,
    { method, url, headers, data, responseType }: Request,
  ): Promise<void> {
    if (!url.startsWith(`${this.apiUrl}/`)) throw new Error(`The app called ${url}`);

    this.inFlight += 1;
    const response = await fetch(url, { method, headers, body: data.string });
    const text = await response.text();
    this.inFlight -= 1;

    this.emit('didReceiveNetworkResponse', [
      id,
      response.status,
      Object.fromEntries(response.headers),
    ]);
    this.emit('didReceiveNetworkData', [id, responseType === 'blob' ? { blobId: url } : text]);
    this.emit('didCompleteNetworkResponse', [id, null]);
  }
}
