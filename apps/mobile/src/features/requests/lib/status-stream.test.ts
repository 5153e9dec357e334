import { server } from '../../../../test/support/logic';
import { subscribeToStatuses } from './status-stream';

const subscribe = (onReport) =>
  subscribeToStatuses('wss://api.example.org/events', { requestNumbers: [] }, onReport);

test('the delay between failed connections doubles up to one minute', () => {
  server.events.isAvailable = false;
  subscribe(jest.fn());
  const delaysSeconds = [];

  while (delaysSeconds.length < 8) {
    jest.advanceTimersByTime(1);
    const failureTimeMs = Date.now();
    jest.advanceTimersToNextTimer();
    delaysSeconds.push(Math.round((Date.now() - failureTimeMs) / 1000));
  }

  expect(delaysSeconds).toEqual([1, 2, 4, 8, 16, 32, 60, 60]);
});

test('ending the subscription cancels a pending reconnection', () => {
  const unsubscribe = subscribe(jest.fn());
  server.events.closeSockets();

  unsubscribe();
  jest.runAllTimers();

  expect(server.events.handshakeUrls).toHaveLength(1);
});

test.each(['', 'null', '<html>', '{"status":"completed"}'])('the message %j is ignored', (data) => {
  const onReport = jest.fn();
  subscribe(onReport);
  const [socket] = server.events.sockets;

  socket.onmessage({ data });

  expect(onReport).not.toHaveBeenCalled();
});
