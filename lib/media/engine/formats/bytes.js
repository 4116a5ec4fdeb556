import {unreadable} from '../../media-error';

/** Reading past the end throws, which a job reports as an unreadable file. */
export const viewOf = (bytes) =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);

export const textAt = (bytes, start, length) =>
  String.fromCharCode(...bytes.subarray(start, start + length));

/** Whether `bytes` hold `text`, one character a byte, at `start`. */
export const hasText = (bytes, text, start = 0) =>
  textAt(bytes, start, text.length) === text;

export const cutOff = () => unreadable('The file is cut off');
