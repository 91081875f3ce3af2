export const en = {
  line: "Line {{line}}",
  stationWalk: "{{station}} · {{minutes}}\u00a0min walk",
};

export const fr: typeof en = {
  line: "Ligne {{line}}",
  stationWalk: "{{station}} · {{minutes}}\u00a0min à\u00a0pied",
};
