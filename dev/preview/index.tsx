import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { createRoot } from 'react-dom/client';
import { create } from 'zustand';
import { App } from '../../app/App';
import type { DeviceServices } from '../../app/src/types/device';
import { becomeOnlyTab } from './frame/becomeOnlyTab';
import { Controls } from './frame/Controls';
import { NotificationBanner } from './frame/NotificationBanner';
import { OtherTabNotice } from './frame/OtherTabNotice';
import { openBrowserDevice } from './openBrowserDevice';

const useStart = create<{ device?: DeviceServices; isOpenElsewhere?: boolean }>(() => ({}));

function Preview() {
  const { device, isOpenElsewhere } = useStart();
  if (!device) return isOpenElsewhere ? <OtherTabNotice /> : null;
  return (
    <>
      <App device={device} />
      <NotificationBanner />
    </>
  );
}

void becomeOnlyTab(() => useStart.setState({ isOpenElsewhere: true }))
  .then(openBrowserDevice)
  .then((device) => useStart.setState({ device }));

const bar = Object.assign(document.createElement('aside'), {
  id: 'controls',
  ariaLabel: 'Preview controls',
});
document.body.prepend(bar);
createRoot(bar).render(<Controls />);
registerRootComponent(Preview);
