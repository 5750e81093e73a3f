// The zero of each script's ten digits. \p{Nd} would find a digit, but not its value.
const ZEROS = [
  0x660, 0x6f0, 0x7c0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0xde6, 0xe50,
  0xed0, 0xf20, 0x1040, 0x1090, 0x17e0, 0x1810, 0x1946, 0x19d0, 0x1a80, 0x1a90, 0x1b50, 0x1bb0,
  0x1c40, 0x1c50, 0xa620, 0xa8d0, 0xa900, 0xa9d0, 0xa9f0, 0xaa50, 0xabf0, 0xff10,
];

const RANGES = ZEROS.map((zero) => `${String.fromCharCode(zero)}-${String.fromCharCode(zero + 9)}`);
const OTHER_DIGITS = new RegExp(`[${RANGES.join("")}]`, "g");

export function toLatinDigits(text: string): string {
  return text.replace(OTHER_DIGITS, (digit) => {
    const unit = digit.charCodeAt(0);
    return String(unit - Math.max(...ZEROS.filter((zero) => zero <= unit)));
  });
}

export function digitsOf(text: string): string {
  return text.replace(/\D/g, "");
}
