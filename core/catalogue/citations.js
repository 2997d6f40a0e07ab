const LAWS = [
  [/^(19(?:10|26)\.\d+(?:\(\w+\))*)$/, 'US 29 CFR $1'],
  [/^(OSH|Crane|Gondola|Anoxia) (\d+(?:-\d+)?)$/, 'Japan $1 Ordinance art. $2'],
  [/^(LOLER|PUWER|WAHR|CDM) (\d+(?:\(\w+\))*)$/, 'GB $1 reg. $2'],
  [/^WAHR (Sch\. \d+ para \d+(?:\(\w+\))*)$/, 'GB WAHR $1'],
];

export const splitClauses = (text) => text.split(';').map((clause) => clause.trim());

/** Spells out short clauses, marking those that don't order this check, so none is taken for a duty. */
export function cite(clauses, duties) {
  const spellOut = (clause) => {
    const law = LAWS.find(([pattern]) => pattern.test(clause));
    if (!law) throw new Error(`"${clause}" is not a clause of a known law.`);
    const isDuty = duties.some((duty) => clause === duty || clause.startsWith(`${duty}(`));
    return clause.replace(...law) + (isDuty ? '' : ' (condition)');
  };
  return [...new Set(clauses)].map(spellOut).sort().join('; ');
}
