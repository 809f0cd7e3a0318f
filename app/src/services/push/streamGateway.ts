import { notificationSchema, type Device } from '@stockbed/domain';
import type { EventSourceMessage } from 'eventsource-parser';
import type { NotificationCenter } from '../../types/device';
import type { Api } from '../api/endpoints';
import { followEventStream } from './eventStream';
import type { PushGateway, PushMessage } from './pushGateway';

/** Whatever a newer server sends that this app cannot read is still a reason to pull. */
function messageOf({ event, data }: EventSourceMessage): PushMessage {
  const notification =
    event === 'notification' && notificationSchema.safeParse(JSON.parse(data)).data;
  return notification ? { kind: 'notification', notification } : { kind: 'changed' };
}

/** Push with no vendor: messages come on the server's own event stream, while it is listened to. */
export const createStreamGateway = (
  api: Pick<Api, 'registerDevice' | 'openEvents'>,
  center: Pick<NotificationCenter, 'permissionState'>,
  platform: Device['platform'],
): PushGateway => ({
  register: (token) => api.registerDevice({ token, platform }),
  onMessage: (handler) => followEventStream(api.openEvents, (event) => handler(messageOf(event))),
  permissionState: () => center.permissionState(),
});
