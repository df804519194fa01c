/** FNV-1a of the text. */
export function hashOf(text) {
  let hash = 0x811c9dc5;
  for (let at = 0; at < text.length; at++) hash = Math.imul(hash ^ text.charCodeAt(at), 0x01000193);
  return hash;
}

/** MurmurHash3's last step, without which one day's value would hint at the next. */
function scramble(value) {
  let bits = Math.imul(value ^ (value >>> 16), 0x85ebca6b);
  bits = Math.imul(bits ^ (bits >>> 13), 0xc2b2ae35);
  return (bits ^ (bits >>> 16)) >>> 0;
}

/** 30 to 70, evenly. Saved diary entries carry scores made with it, so it must not change. */
export const chancePart = (idHash, dayNumber) => 30 + (scramble(idHash ^ scramble(dayNumber)) % 41);
