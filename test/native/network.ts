// The native half of expo/fetch. Its JavaScript half is the real one.
const { ExpoFetchModule } = jest.requireActual('expo/src/winter/fetch/ExpoFetchModule');
const { NativeRequest, NativeResponse } = ExpoFetchModule;

const heads = new WeakMap();
for (const field of ['status', '_rawHeaders']) {
  Object.defineProperty(NativeResponse.prototype, field, {
    get() {
      return heads.get(this)[field];
    },
  });
}

function replyThrough(response, started) {
  function sendHead(status, contentType) {
    heads.set(response, { status, _rawHeaders: [['content-type', contentType]] });
    started();
  }
  function text(body, contentType, status = 200) {
    response.text = async () => body;
    sendHead(status, contentType);
  }
  return {
    text,
    json: (body, status = 200) => text(JSON.stringify(body), 'application/json', status),
    /** Resolves once the app reads the body. */
    stream: () =>
      new Promise((reading) => {
        response.startStreaming = async () => reading(null);
        sendHead(200, 'text/event-stream');
      }),
    write: (bytes) => response.emit('didReceiveResponseData', bytes),
    end: () => response.emit('didComplete'),
    drop: () => response.emit('didFailWithError', 'Connection reset'),
  };
}

let answer;
let requests;

class ScriptedRequest extends NativeRequest {
  constructor(response) {
    super();
    this.response = response;
  }

  start(url, { method, headers }, body) {
    Object.assign(this, {
      url,
      method,
      headers: new Headers(headers),
      body: body && new TextDecoder().decode(body),
    });
    requests.push(this);
    return new Promise((started, fail) => {
      this.fail = fail;
      answer(replyThrough(this.response, started), this);
    });
  }

  cancel() {
    this.canceled = true;
    this.fail(new Error('Canceled'));
  }
}
ExpoFetchModule.NativeRequest = ScriptedRequest;

/** Calls `handler(reply, request)` for each request from now on, and gives the list of them. */
export function answerNativeRequests(handler) {
  answer = handler;
  requests = [];
  return requests;
}
