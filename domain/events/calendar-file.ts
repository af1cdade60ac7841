import { escapeText } from "../formats/escaped-text";
import { joinNonEmpty } from "../text";
import type { EventSummary } from "./event";

export const CALENDAR_MIME_TYPE = "text/calendar";

const MAX_LINE_BYTES = 75;

function writeTextProperty(name: string, text: string): string | null {
  const escapedText = escapeText(text).replace(/\p{Cc}/gu, " ");
  return text ? foldLine(`${name}:${escapedText}`) : null;
}

function writeTimeProperty(name: string, instant: string): string {
  return `${name}:${instant.replace(/[-:]|\.\d+/g, "")}`;
}

/** RFC 5545 limits a line by its UTF-8 bytes, and continues it after a line break and a space. */
function foldLine(line: string): string {
  const encoder = new TextEncoder();
  let foldedLine = "";
  let lineBytes = 0;
  for (const character of line) {
    const characterBytes = encoder.encode(character).length;
    if (lineBytes + characterBytes > MAX_LINE_BYTES) {
      foldedLine += "\r\n ";
      lineBytes = 1;
    }
    foldedLine += character;
    lineBytes += characterBytes;
  }
  return foldedLine;
}

/** Writes an iCalendar file. It holds no ticket code, because calendars are often shared. */
export function writeCalendarFile(event: EventSummary, now: string): string {
  const lines = [
    "BEGIN:VCALENDAR",
    "VERSION:2.0",
    "PRODID:-//Kithline//Events//EN",
    "BEGIN:VEVENT",
    `UID:${event.id}`,
    writeTimeProperty("DTSTAMP", now),
    writeTimeProperty("DTSTART", event.startAt),
    writeTimeProperty("DTEND", event.endAt),
    writeTextProperty("SUMMARY", event.title),
    writeTextProperty("LOCATION", event.venue),
    writeTextProperty("DESCRIPTION", event.description),
    `STATUS:${event.cancelledAt ? "CANCELLED" : "CONFIRMED"}`,
    "END:VEVENT",
    "END:VCALENDAR",
  ];
  return `${joinNonEmpty(lines, "\r\n")}\r\n`;
}
