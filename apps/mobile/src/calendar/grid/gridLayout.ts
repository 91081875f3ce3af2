import { type DayEntry, isEntryActive } from "@/itinerary/plan/dayEntries";
import { getParisDate, getParisMinuteOfDay, type IsoDate, MINUTE_MS } from "@/time/parisTime";

/** Wall-clock minutes from the day's midnight; above 1440 on the next day. */
type MinuteRange = { startMinute: number; endMinute: number };

export type GridBlock = MinuteRange & {
  entry: DayEntry;
  columnIndex: number;
  /** A block widens over the free columns to its right. */
  columnSpan: number;
  hasOverlap: boolean;
};

/** Blocks that share rows, directly or through other blocks, and so divide the width. */
export type BlockGroup = MinuteRange & { blocks: GridBlock[]; columnCount: number };

export type GridLayout = MinuteRange & { groups: BlockGroup[] };

/** A shorter session is drawn at this length, which fits two lines of text and a touch target. */
export const MIN_BLOCK_MINUTES = 35;

const DEFAULT_RANGE: MinuteRange = { startMinute: 7 * 60, endMinute: 24 * 60 };

export function getGridMinute(timeMs: number, date: IsoDate): number {
  const dayOffsetMinutes = (Date.parse(getParisDate(timeMs)) - Date.parse(date)) / MINUTE_MS;
  return dayOffsetMinutes + getParisMinuteOfDay(timeMs);
}

function createBlock(entry: DayEntry, activeEntries: DayEntry[], date: IsoDate): GridBlock {
  const startMinute = getGridMinute(entry.startMs, date);
  const endMinute = Math.max(getGridMinute(entry.endMs, date), startMinute + MIN_BLOCK_MINUTES);
  const hasOverlap =
    isEntryActive(entry) &&
    activeEntries.some(
      (other) => other !== entry && other.startMs < entry.endMs && entry.startMs < other.endMs,
    );
  return { entry, startMinute, endMinute, columnIndex: 0, columnSpan: 1, hasOverlap };
}

/** Active before cancelled, then short before long: all-day openings never hide a show. */
function compareColumnPriority(left: GridBlock, right: GridBlock): number {
  return (
    Number(isEntryActive(right.entry)) - Number(isEntryActive(left.entry)) ||
    left.endMinute - left.startMinute - (right.endMinute - right.startMinute)
  );
}

/** Returns the column indexes of the `others` that share a row with `block`. */
function listOccupiedIndexes(block: GridBlock, others: GridBlock[]): number[] {
  return others
    .filter((other) => other.startMinute < block.endMinute && block.startMinute < other.endMinute)
    .map(({ columnIndex }) => columnIndex);
}

function assignColumns(group: BlockGroup): void {
  const blocks = [...group.blocks].sort(compareColumnPriority);
  for (const [index, block] of blocks.entries()) {
    const occupiedIndexes = listOccupiedIndexes(block, blocks.slice(0, index));
    while (occupiedIndexes.includes(block.columnIndex)) block.columnIndex++;
    group.columnCount = Math.max(group.columnCount, block.columnIndex + 1);
  }
  for (const block of blocks) {
    const rightIndexes = listOccupiedIndexes(block, blocks).filter(
      (index) => index > block.columnIndex,
    );
    block.columnSpan = Math.min(group.columnCount, ...rightIndexes) - block.columnIndex;
  }
}

function groupBlocks(blocks: GridBlock[]): BlockGroup[] {
  const groups: BlockGroup[] = [];
  for (const block of blocks.sort((left, right) => left.startMinute - right.startMinute)) {
    const { startMinute, endMinute } = block;
    const group = groups.at(-1);
    if (group && startMinute < group.endMinute) {
      group.blocks.push(block);
      group.endMinute = Math.max(group.endMinute, endMinute);
    } else {
      groups.push({ startMinute, endMinute, blocks: [block], columnCount: 1 });
    }
  }
  groups.forEach(assignColumns);
  return groups;
}

/** The grid covers 07:00 to 24:00, extended by whole hours to hold every block. */
export function computeGridLayout(entries: DayEntry[], date: IsoDate): GridLayout {
  const activeEntries = entries.filter(isEntryActive);
  const groups = groupBlocks(entries.map((entry) => createBlock(entry, activeEntries, date)));
  const ranges = [DEFAULT_RANGE, ...groups];
  return {
    startMinute: Math.floor(Math.min(...ranges.map((range) => range.startMinute)) / 60) * 60,
    endMinute: Math.ceil(Math.max(...ranges.map((range) => range.endMinute)) / 60) * 60,
    groups,
  };
}

/**
 * Returns the minute to scroll to: `nowMinute` when a block is under way or within the hour,
 * otherwise the start of the next block, or of the first when all have ended.
 */
export function getFocusMinute({ groups, startMinute }: GridLayout, nowMinute: number): number {
  const nextGroup = groups.find(({ endMinute }) => endMinute > nowMinute);
  if (!nextGroup) return groups[0]?.startMinute ?? startMinute;
  return nextGroup.startMinute - nowMinute <= 60 ? nowMinute : nextGroup.startMinute;
}

/**
 * Divides `availableWidth` between the columns. When that gives less than `minWidth`, the columns
 * overflow, and the last visible one is cut in half to show that the group scrolls.
 */
export function computeColumnWidth(
  columnCount: number,
  availableWidth: number,
  minWidth: number,
): number {
  if (columnCount === 1 || availableWidth / columnCount >= minWidth) {
    return availableWidth / columnCount;
  }
  return availableWidth / (Math.max(1, Math.floor(availableWidth / minWidth - 0.5)) + 0.5);
}
