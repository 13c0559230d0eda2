const TYPED_TIME = /^(\d{1,2})(?:[:.,h ]?(\d\d))? ?(?:([ap])\.?m?\.?)?$/;

/** 'HH:MM' from "7:30", "0730", "19.30" or "7 pm". Null for anything else. */
export function readTypedTime(typed) {
  const [, hours, minutes = '00', half] = TYPED_TIME.exec(typed.trim().toLowerCase()) ?? [];
  if (!hours || hours > (half ? 12 : 23) || minutes > 59) return null;
  const hour = half ? (hours % 12) + (half === 'p' ? 12 : 0) : hours;
  return `${String(hour).padStart(2, '0')}:${minutes}`;
}
