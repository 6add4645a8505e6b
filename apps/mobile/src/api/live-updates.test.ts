import { subscribeToLiveUpdates } from "./live-updates";

function setUpSubscription() {
  jest.useFakeTimers();
  const socket = {
    onopen: jest.fn(),
    onmessage: jest.fn(),
    onclose: jest.fn(),
    send: jest.fn(),
    close: jest.fn(),
  };
  const openSocket = jest.fn(() => socket);
  const onUpdate = jest.fn();
  const transport = { apiUrl: "https://api.offhand.test", fetch: jest.fn(), openSocket };
  const unsubscribe = subscribeToLiveUpdates(transport, async () => "token-1", onUpdate);
  return { socket, openSocket, onUpdate, unsubscribe };
}

test("the token is sent in the first message, not in the URL", async () => {
  const { socket, openSocket } = setUpSubscription();

  await socket.onopen();

  expect(openSocket).toHaveBeenCalledWith("wss://api.offhand.test/ws");
  expect(socket.send).toHaveBeenCalledWith('{"token":"token-1"}');
});

test("a server event requests a fetch", () => {
  const { socket, onUpdate } = setUpSubscription();

  socket.onmessage({ data: '{"type":"shares_changed"}' });

  expect(onUpdate).toHaveBeenCalledTimes(1);
});

test("a closed socket reconnects after 2 s", () => {
  const { socket, openSocket } = setUpSubscription();

  socket.onclose({ code: 1006 });
  jest.advanceTimersByTime(2000);

  expect(openSocket).toHaveBeenCalledTimes(2);
});

test("unsubscribing cancels a scheduled reconnection", () => {
  const { socket, openSocket, unsubscribe } = setUpSubscription();
  socket.onclose({ code: 1006 });

  unsubscribe();
  jest.advanceTimersByTime(2000);

  expect(openSocket).toHaveBeenCalledTimes(1);
});

test("a socket that connects after unsubscribing is closed without a token", async () => {
  const { socket, unsubscribe } = setUpSubscription();
  unsubscribe();
  socket.close.mockClear();

  await socket.onopen();

  expect(socket.close).toHaveBeenCalled();
  expect(socket.send).not.toHaveBeenCalled();
});
