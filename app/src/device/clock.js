// Asking for the zone is slow on a phone, and it changes only with travel.
const ZONE_KEPT_MS = 10_000;

let zone = { name: null, readAt: -Infinity };

export const clock = {
  now: () => Date.now(),

  timeZone() {
    if (Math.abs(Date.now() - zone.readAt) > ZONE_KEPT_MS) {
      zone = { name: new Intl.DateTimeFormat().resolvedOptions().timeZone, readAt: Date.now() };
    }
    return zone.name;
  },
};
