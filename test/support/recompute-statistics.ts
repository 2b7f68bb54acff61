// Deliberately shares no code with src/: it filters plain records by their local date strings.

const sumValues = (values) => values.reduce((total, value) => total + value, 0);

const countDistinct = (values) => new Set(values).size;

const getTotal = (costs) => {
  const knownCosts = costs.filter((cost) => cost !== null);
  return {
    amount: knownCosts.length === 0 ? null : Math.round(sumValues(knownCosts)),
    isPartial: knownCosts.length > 0 && knownCosts.length < costs.length,
  };
};

const sumRoundsBy = (lines, getKey) => {
  const roundsByKey = {};
  for (const line of lines) {
    roundsByKey[getKey(line)] = (roundsByKey[getKey(line)] ?? 0) + line.rounds;
  }
  return roundsByKey;
};

const getCostPerRound = (log, lotId) => {
  const receipts = log.ammoAdjustments.filter(
    (entry) => entry.lotId === lotId && entry.totalCost !== null,
  );
  return receipts.length === 0
    ? null
    : sumValues(receipts.map((entry) => entry.totalCost)) /
        sumValues(receipts.map((entry) => entry.delta));
};

/** Returns every session line with its local `date` and its `cost`. */
export const listDatedLines = (log, timeZone) => {
  const isoDateFormat = new Intl.DateTimeFormat("sv-SE", { timeZone });
  return log.sessions.flatMap(({ lines, startedAt }) =>
    lines.map((line) => {
      const costPerRound = getCostPerRound(log, line.lotId);
      const cost = costPerRound === null ? null : costPerRound * line.rounds;
      return { ...line, cost, date: isoDateFormat.format(startedAt) };
    }),
  );
};

const getMonthNumber = (date) => Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7));

export const recomputeStatistics = (log, datedLines, { firstDate, today, firearmId }) => {
  const isSelected = (record) =>
    record.date >= firstDate && (firearmId === null || record.firearmId === firearmId);
  const isDeleted = (id) => log.firearms.find((firearm) => firearm.id === id).deletedAt !== null;

  const lines = datedLines.filter(isSelected);
  const rounds = sumValues(lines.map((line) => line.rounds));
  const sessionCount = countDistinct(lines.map((line) => line.sessionId));
  const roundsByDate = sumRoundsBy(lines, (line) => line.date);
  const dates = Object.keys(roundsByDate).sort();
  const gaps = dates
    .slice(1)
    .map((date, index) => (Date.parse(date) - Date.parse(dates[index])) / 86_400_000)
    .sort((first, second) => first - second);
  const middleGaps = gaps.slice(Math.ceil(gaps.length / 2) - 1, Math.floor(gaps.length / 2) + 1);
  const [busiestMonth] = Object.entries(sumRoundsBy(lines, (line) => line.date.slice(0, 7)))
    .sort((first, second) => first[1] - second[1] || first[0].localeCompare(second[0]))
    .at(-1);

  const firedCosts = lines.map((line) => line.cost);
  const receiptCosts = log.ammoAdjustments
    .filter((entry) => entry.reason === "received" && entry.receivedOn >= firstDate)
    .map((entry) => entry.totalCost);
  const maintenanceCosts = log.maintenanceEvents
    .filter((event) => isSelected(event) && !isDeleted(event.firearmId))
    .map((event) => event.cost);
  const ammunitionCosts = firearmId === null ? receiptCosts : firedCosts;

  return {
    rounds,
    chartRounds: rounds,
    sessionCount,
    roundsPerSession: Math.round(rounds / sessionCount),
    firedCost: getTotal(firedCosts),
    pricedRounds: sumValues(lines.map((line) => (line.cost === null ? 0 : line.rounds))),
    roundsByDate,
    medianGap: gaps.length === 0 ? null : Math.round(sumValues(middleGaps) / middleGaps.length),
    longestGap: gaps.at(-1) ?? null,
    roundsPerMonth: Math.round(rounds / (getMonthNumber(today) - getMonthNumber(dates[0]) + 1)),
    busiestMonth,
    spending: {
      ammunition: ammunitionCosts.length === 0 ? null : getTotal(ammunitionCosts),
      maintenance: maintenanceCosts.length === 0 ? null : getTotal(maintenanceCosts),
      total: getTotal([...ammunitionCosts, ...maintenanceCosts]),
    },
    roundsByFirearm: sumRoundsBy(lines, (line) =>
      isDeleted(line.firearmId) ? "deleted" : line.firearmId,
    ),
    roundsByCaliber: sumRoundsBy(lines, (line) => line.caliber),
  };
};
