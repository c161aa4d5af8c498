import {createFakeNotifications} from '../fakes/fakeNotifications';
import type {FakeNotifications} from '../fakes/fakeNotifications';

const DISPLAY_MS = 8000;
const BANNER_STYLE =
  'position:fixed;z-index:9999;top:60px;left:8px;right:8px;padding:12px 16px;border:0;border-radius:18px;' +
  'background:#2c2c2ef2;color:#fff;font:13px/18px Poppins-Regular;text-align:left;white-space:pre-line';

/** Draws a notification as a banner over the page, unless showsBanners is false. */
function createBrowserNotifications(showsBanners: boolean): FakeNotifications {
  const fake = createFakeNotifications();
  const recordNotification = fake.display;
  fake.display = async notification => {
    await recordNotification(notification);
    if (showsBanners) {
      const banner = document.body.appendChild(document.createElement('button'));
      banner.style.cssText = BANNER_STYLE;
      banner.textContent = `${notification.title}\n${notification.body}`;
      banner.onclick = () => {
        banner.remove();
        fake.press(notification.target);
      };
      setTimeout(() => banner.remove(), DISPLAY_MS);
    }
  };
  return fake;
}

/** Browser tests read the record instead, since a banner would cover what they press. */
export const browserNotifications = createBrowserNotifications(!navigator.webdriver);
