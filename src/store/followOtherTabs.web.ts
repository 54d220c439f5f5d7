import { useDeviceStore } from './deviceStore';

/** Tabs share one storage: without this, a stale tab would write over another's unsent answers. */
export function followOtherTabs() {
  addEventListener('storage', ({ key }) => {
    if (key === useDeviceStore.persist.getOptions().name) useDeviceStore.persist.rehydrate();
  });
}
