import { createEntry } from "@test/entryFactory";
import { TODAY } from "@test/eventFactory";
import fc from "fast-check";
import {
  computeColumnWidth,
  computeGridLayout,
  getFocusMinute,
  MIN_BLOCK_MINUTES,
} from "./gridLayout";

function getBlocks(entries, date = TODAY) {
  return computeGridLayout(entries, date).groups.flatMap(({ blocks }) => blocks);
}

test.each([
  ["covers 07:00 to 24:00 by default", "10:00", "11:00", 7, 24],
  ["extends upward for an early session", "05:00", "06:30", 5, 24],
  ["extends past midnight for a late session", "22:00", "01:30", 7, 26],
])("the grid %s", (_behavior, startTime, endTime, startHour, endHour) => {
  const grid = computeGridLayout([createEntry(startTime, endTime)], TODAY);

  expect(grid).toMatchObject({ startMinute: startHour * 60, endMinute: endHour * 60 });
});

test.each(["2027-03-28", "2027-10-31"])(
  "09:00 is on the 09:00 row when the clocks change on %s",
  (date) => {
    const [block] = getBlocks([createEntry("09:00", "10:00", { date })], date);

    expect(block).toMatchObject({ startMinute: 9 * 60, endMinute: 10 * 60 });
  },
);

test("overlapping sessions are marked and side by side", () => {
  const blocks = getBlocks([createEntry("10:00", "12:00"), createEntry("11:00", "13:00")]);

  expect(blocks).toMatchObject([
    { columnIndex: 0, hasOverlap: true },
    { columnIndex: 1, hasOverlap: true },
  ]);
});

test("sessions that only touch do not overlap", () => {
  const blocks = getBlocks([createEntry("11:00", "12:00"), createEntry("12:00", "13:00")]);

  expect(blocks).toMatchObject([
    { columnIndex: 0, hasOverlap: false },
    { columnIndex: 0, hasOverlap: false },
  ]);
});

test("a cancelled session causes no overlap and takes the last column", () => {
  const blocks = getBlocks([
    createEntry("10:00", "11:00", { status: "cancelled" }),
    createEntry("10:30", "13:00"),
  ]);

  expect(blocks).toMatchObject([
    { columnIndex: 1, hasOverlap: false },
    { columnIndex: 0, hasOverlap: false },
  ]);
});

test("a 15-minute show is drawn at the minimum length", () => {
  const [block] = getBlocks([createEntry("15:00", "15:15")]);

  expect(block.endMinute - block.startMinute).toBe(MIN_BLOCK_MINUTES);
});

test("a short session takes the first column beside an all-day one", () => {
  const blocks = getBlocks([createEntry("10:00", "19:00"), createEntry("15:00", "15:15")]);

  expect(blocks).toMatchObject([{ columnIndex: 1 }, { columnIndex: 0 }]);
});

test("a block widens over the free columns to its right", () => {
  const hours = [
    ["10:00", "19:00"],
    ["11:00", "12:00"],
    ["11:30", "12:30"],
    ["15:00", "16:00"],
  ];

  const blocks = getBlocks(hours.map(([startTime, endTime]) => createEntry(startTime, endTime)));

  expect(blocks.map(({ columnSpan }) => columnSpan)).toEqual([1, 1, 1, 2]);
});

test("no block covers another", () => {
  const time = fc
    .integer({ min: 0, max: 95 })
    .map((quarter) => new Date(quarter * 900_000).toISOString().slice(11, 16));
  const property = fc.property(fc.array(fc.tuple(time, time), { maxLength: 12 }), (hours) => {
    const blocks = getBlocks(hours.map(([startTime, endTime]) => createEntry(startTime, endTime)));

    const coveredBlocks = blocks.filter((block, index) =>
      blocks
        .slice(0, index)
        .some(
          (earlier) =>
            earlier.columnIndex < block.columnIndex + block.columnSpan &&
            block.columnIndex < earlier.columnIndex + earlier.columnSpan &&
            earlier.endMinute > block.startMinute,
        ),
    );
    expect(coveredBlocks).toEqual([]);
  });

  fc.assert(property, { seed: 1 });
});

test.each([
  ["the first block before the day starts", 8 * 60, 10 * 60],
  ["the current time during a block", 11 * 60, 11 * 60],
  ["the next block during a long gap", 13 * 60, 18 * 60],
  ["the first block after the day ends", 23 * 60, 10 * 60],
])("the grid scrolls to %s", (_target, nowMinute, expectedMinute) => {
  const grid = computeGridLayout(
    [createEntry("10:00", "12:00"), createEntry("18:00", "19:00")],
    TODAY,
  );

  expect(getFocusMinute(grid, nowMinute)).toBe(expectedMinute);
});

test("columns share the width while each keeps the minimum", () => {
  expect(computeColumnWidth(2, 250, 90)).toBe(125);
});

test("columns overflow by half a column rather than go below the minimum", () => {
  expect(computeColumnWidth(5, 250, 90)).toBe(100);
});
