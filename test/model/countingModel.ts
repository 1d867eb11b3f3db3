// The reference model. It imports nothing from the app, and finds every figure by counting.

export function createModel() {
  return { defaultTarget: 75, subjects: [], records: [], holidayDates: [] };
}

function isOnTarget(attended: number, held: number, target: number) {
  return attended * 1000 >= Math.round(target * 10) * held;
}

export function computeExpectedFigures(model) {
  return model.subjects.map((subject) => {
    const target = subject.target ?? model.defaultTarget;
    let attended = subject.baseAttended;
    let held = subject.baseHeld;
    for (const { subjectName, date, status, weight } of model.records) {
      if (subjectName !== subject.name || date <= (subject.baseAsOf ?? "")) continue;
      if (status === "present") attended += weight;
      if (status !== "cancelled") held += weight;
    }

    let safeMisses = 0;
    while (isOnTarget(attended, held + safeMisses + 1, target)) safeMisses += 1;
    let periodsToRecover = 0;
    while (!isOnTarget(attended + periodsToRecover, held + periodsToRecover, target))
      periodsToRecover += 1;
    return { name: subject.name, attended, held, safeMisses, periodsToRecover };
  });
}
