import assert from 'node:assert/strict';
import { test } from 'node:test';
import { cite } from '../catalogue/citations.js';
import { compileCatalogue } from '../catalogue/compile.js';

const types = compileCatalogue();
const items = types.flatMap((type) => type.items.map((item) => ({ ...item, type })));
const words = (text) => text.trim().split(/\s+/);
const nameOf = (item) => `${item.type.key} ${item.kind} ${item.key}`;

/** Whether the item cites the clause, or a paragraph of it, as a duty and not as a condition. */
function citesDuty(item, clause) {
  const spelt = cite([clause], [clause]);
  return (item.source?.split('; ') ?? []).some(
    (cited) => cited === spelt || (cited.startsWith(`${spelt}(`) && !cited.endsWith('(condition)')),
  );
}

const CRANES_ON_TYRES = 'mobile-crane rough-terrain-crane truck-loader-crane pick-and-carry-crane';
const MOBILE_CRANES = `${CRANES_ON_TYRES} crawler-crane mini-crane barge-crane`;
const TOWER_CRANES = 'tower-crane self-erecting-tower-crane';
const FIXED_CRANES = `${TOWER_CRANES} overhead-crane gantry-crane cable-crane jib-crane`;
const US_CRANES = `${MOBILE_CRANES} ${TOWER_CRANES} gantry-crane cable-crane derrick`;
const SLINGS = 'wire-rope-sling chain-sling webbing-sling fibre-rope';
const TACKLE = 'round-sling shackle lifting-hook eyebolt lifting-clutch snatch-block lifting-beam bulk-bag';
const GRABS =
  'plate-clamp beam-clamp block-grab lifting-magnet vacuum-lifter material-basket concrete-bucket';
const FORKLIFTS = 'forklift rough-terrain-forklift telehandler';
const TRUCKS = `dump-truck flatbed-truck pickup-or-van water-truck vacuum-excavator fuel-truck low-loader
  concrete-mixer-truck road-sweeper`;
const CARRIERS = 'off-highway-dump-truck site-dumper tracked-carrier';
const DIGGERS = `excavator mini-excavator wheeled-excavator backhoe-loader bulldozer wheel-loader skid-steer-loader
  compact-track-loader crawler-loader mini-loader motor-grader scraper`;
const ROPED_PLANT = 'pile-driver rotary-piling-rig drill-rig';
const PLANT = `${DIGGERS} ${ROPED_PLANT} trencher demolition-excavator demolition-robot concrete-pump-truck
  road-roller soil-compactor pneumatic-roller walk-behind-roller trench-roller`;
const BOOM_LIFTS = 'boom-lift spider-lift trailer-boom-lift truck-mounted-platform';
const PLATFORMS = `${BOOM_LIFTS} scissor-lift rough-terrain-scissor-lift vertical-mast-lift`;
const CONVEYORS = 'belt-conveyor mobile-crusher screening-plant batching-plant tunnel-boring-machine';
const SCAFFOLDS = `frame-scaffold tube-and-coupler-scaffold system-scaffold mobile-scaffold-tower hanging-scaffold
  bracket-scaffold trestle low-work-platform loading-platform`;
const FALL_ARREST = `safety-harness lanyard self-retracting-lifeline horizontal-lifeline vertical-lifeline
  fall-arrest-anchor rope-access-kit`;
const TRENCH_SUPPORTS = 'trench-box sheet-piling hydraulic-shoring';
const SHORING = 'slab-formwork shoring-props falsework';
const CORDED = `extension-cord distribution-board site-transformer work-light submersible-pump arc-welder drill
  angle-grinder circular-saw portable-mixer scaffold-hoist material-hoist powered-chain-hoist winch`;

const CRANE_POINTS = 'control drive lines oil hook reev electric|wiring level|plumb|upright|trim|firm';

// A clause, the types that it binds, and a pattern for each point that it lists.
const DUTIES = {
  pre_use: [
    ['1926.1412(d)', US_CRANES, `${CRANE_POINTS} rope settle|firm|moorings limit|indicator`],
    ['1926.1412(d)', CRANES_ON_TYRES, 'tyre glass'],
    ['1926.1412(d)', 'crawler-crane barge-crane tower-crane cable-crane gantry-crane', 'glass'],
    ['1926.1412(d)', 'tower-crane gantry-crane', 'rails clamps'],
    ['1926.1413(a)', `${US_CRANES} overhead-crane jib-crane`, 'kink broken'],
    ['1926.1436(p)(1)', 'derrick', 'tension'],
    ['1926.1437(h)(1)', 'barge-crane', 'fastenings'],
    ['1926.1431(h)', 'crane-personnel-basket', 'trial ground'],
    ['Crane 78', MOBILE_CRANES, 'over-hoist overload brake clutch control'],
    ['Crane 36', FIXED_CRANES, 'over-hoist brake clutch control rail|track rope'],
    ['Crane 121', 'derrick', 'over-hoist brake clutch control path'],
    ['Crane 193', 'material-hoist ladder-hoist', 'brake rope'],
    ['1926.251(a)(6)', SLINGS, 'fittings wires|links|webbing|strands'],
    ['1926.251(a)(1)', `${SLINGS} ${TACKLE} ${GRABS}`, 'crack|cut'],
    ['Crane 220', `${SLINGS} ${TACKLE}`, 'crack|cut'],
    ['1910.178(q)(7)', `${FORKLIFTS} powered-stacker`, 'brake'],
    ['OSH 151-25', FORKLIFTS, 'brake steering forks hydraulic wheels lamp alarm'],
    ['OSH 151-34', 'wheel-loader', 'brake steering bucket hydraulic wheels lamp alarm'],
    ['1926.601(b)(14)', TRUCKS, 'parking emergency trailer tyre horn steering belt controls lights wipers'],
    ['OSH 151-75', TRUCKS, 'brake steering wheels lamp horn'],
    ['OSH 151-63', 'utility-vehicle', 'brake steering cargo wheels lamp horn'],
    ['OSH 151-57', CARRIERS, 'brake steer hydraulic wheels|tracks lamp horn'],
    ['OSH 232', 'site-locomotive', 'brake coupling bell collector headlamp controller safety air'],
    ['OSH 170', PLANT, 'brake clutch|drive'],
    ['1926.453(b)(2)(i)', BOOM_LIFTS, 'ground.controls platform.controls'],
    ['OSH 194-27', PLATFORMS, 'brake|stops controls boom|scissor|mast'],
    ['OSH 151-82', CONVEYORS, 'drum|pulley runback emergency guards'],
    ['1926.451(f)(3)', `${SCAFFOLDS} mast-climber suspended-platform`, 'deck|platform|lock|bolts'],
    ['OSH 567', SCAFFOLDS, 'rail'],
    ['OSH 568', 'hanging-scaffold', 'deck joints couplers rails toeboards bracing fixings pawls'],
    ['OSH 575-8', 'loading-platform', 'top.and.middle'],
    ['WAHR 13', `${SCAFFOLDS} guardrail hole-cover gangway`, 'surface|deck|rail|panel'],
    ['1926.451(d)(10)', 'suspended-platform', 'kinks broken burns overspeed'],
    ['1926.451(d)(12)(iv)', 'suspended-platform', 'retightened'],
    ['Gondola 22', 'suspended-platform', 'ropes clips rails lifelines limits brakes controls pawls path'],
    ['1926.502(d)(21)', FALL_ARREST, 'crack|cut'],
    ['1926.502(e)(9)', 'positioning-lanyard', 'rope hooks'],
    ['OSH 539-9', 'rope-access-kit', 'ropes karabiners harness helmet'],
    ['1926.106(b)', 'life-jacket', 'buoyancy straps'],
    ['1926.97(c)(2)(ii)', 'insulating-gloves', 'holes air.test'],
    ['OSH 352', 'insulating-gloves insulating-mat', 'cracks dry'],
    ['1926.404(b)(1)(iii)(C)', CORDED, 'cord|cable|socket'],
    ['OSH 352', 'generator distribution-board submersible-pump arc-welder', 'breaker earth cable'],
    ['OSH 352', 'arc-welder engine-welder', 'holder voltage-reducing'],
    ['OSH 352', 'voltage-tester', 'proving'],
    ['1926.302(e)(2)', 'powder-actuated-tool', 'safety.test'],
    ['OSH 118', 'angle-grinder bench-grinder cut-off-saw chop-saw wall-chaser', 'test.run'],
    ['1926.350(f)(3)', 'gas-cutting-set propane-torch', 'hose'],
    ['1926.350(g)(2)', 'gas-cutting-set propane-torch', 'valves couplings torch'],
    ['1926.651(k)(1)', `${TRENCH_SUPPORTS} open-excavation`, 'ground water air'],
    ['CDM 22(4)', TRENCH_SUPPORTS, 'ground panels|sheets|cylinders'],
    ['CDM 23(2)', 'sheet-piling', 'sheets struts'],
    ['1926.800(q)(1)', 'drill-jumbo drill-rig jackhammer', 'drill|rods|chisel'],
    ['1926.800(r)(1)(i)', 'site-locomotive', 'brakes'],
    ['1926.800(t)(3)(xix)', 'personnel-hoist material-hoist', 'trial'],
    ['1926.703(b)(1)', SHORING, 'drawings'],
    ['1926.703(b)(3)', SHORING, 'before,.during.and.after'],
    ['OSH 244', SHORING, 'sills brac pour'],
    ['Anoxia 3', 'gas-detector', 'oxygen sulphide'],
  ],
  monthly: [
    ['1926.1412(e)', US_CRANES, `${CRANE_POINTS} limiter`],
    ['1926.1412(e)', CRANES_ON_TYRES, 'tyre glass'],
    ['1926.1412(e)', 'tower-crane gantry-crane', 'rail clamps glass'],
    ['1926.1412(f)(6)', US_CRANES, 'flagged'],
    ['1926.1413(b)', `${US_CRANES} overhead-crane jib-crane`, 'broken'],
    ['1926.1435(f)(4)', 'tower-crane', 'bolts tie braces wedges'],
    ['1926.1437(h)(2)', 'barge-crane', 'tie-downs water deck.load watertight lifesaving'],
    ['Crane 77', MOBILE_CRANES, 'limiter alarm brake clutch rope hook wiring switchboard controller'],
    ['Crane 35', FIXED_CRANES, 'limiter alarm brake clutch rope hook wiring controller switches'],
    ['Crane 35', 'cable-crane', 'anchorages winch'],
    ['Crane 120', 'derrick', 'limiter brake clutch winch rope anchorages hook wiring controller'],
    ['Crane 192', 'material-hoist', 'brake clutch winch rope anchorages wiring control rails'],
    ['Crane 192', 'ladder-hoist', 'brake winch rope wiring control track'],
    ['Crane 155', 'personnel-hoist', 'final.limit safety.gear brakes controls ropes rails anchorages'],
    ['OSH 151-22', FORKLIFTS, 'brake clutch steering fork hydraulic head.guard backrest'],
    ['OSH 151-32', 'wheel-loader', 'brake clutch steering working.gear hydraulic roof.guard'],
    ['OSH 151-54', CARRIERS, 'brake clutch steering body|skip|bed hydraulic'],
    ['OSH 230', 'site-locomotive', 'brake drawgear circuits'],
    ['OSH 168', PLANT, 'brake clutch|drive control'],
    ['OSH 168', DIGGERS, 'bucket'],
    ['OSH 168', `${ROPED_PLANT} bulldozer scraper trencher`, 'rope|chain'],
    ['OSH 171-4', 'demolition-excavator', 'check.valves alarms'],
    ['OSH 194-24', PLATFORMS, 'brake control hydraulic cut-outs'],
    ['Gondola 21', 'suspended-platform', 'devices brakes controls outrigger arms deck hoist wiring'],
    ['1910.157(e)(2)', 'fire-extinguisher', 'charge place'],
  ],
};

for (const [kind, duties] of Object.entries(DUTIES)) {
  test(`each ${kind} point of a rule is checked, and cited, by the types that it binds`, () => {
    const gaps = duties.flatMap(([clause, keys, points]) =>
      words(keys).flatMap((key) => {
        const wording = items
          .filter((item) => item.type.key === key && item.kind === kind && citesDuty(item, clause))
          .map((item) => `${item.text} ${item.hint}`)
          .join('\n');
        return words(points)
          .filter((point) => !new RegExp(point, 'i').test(wording))
          .map((point) => `${key}: ${clause}: ${point}`);
      }),
    );
    assert.deepEqual(gaps, []);
  });
}

test('an item is critical if its clause takes defective equipment out of use', () => {
  const stopping =
    words(`1910.178(p) 1910.178(q)(7) 1910.178(q)(8) 1926.251(a)(1) 1926.251(a)(6) 1926.251(d)(6)
    1926.251(e)(8) 1926.451(d)(10) 1926.502(d)(19) 1926.502(d)(21) 1926.502(e)(9) 1926.601(b)(14)
    1926.1053(b)(16) 1926.1413 1926.1415 1926.1435(d)`);
  // Daylight and dry weather can make these unneeded, so the inspector chooses.
  const neededAtTimes = ['lights', 'view'];
  const unmarked = items
    .filter((item) => !item.critical && !neededAtTimes.includes(item.key))
    .filter((item) => stopping.some((clause) => item.source?.includes(clause)));
  assert.deepEqual(unmarked.map(nameOf), []);
});

test('everyday small defects do not stop a machine', () => {
  const everyday = words('engine-fluids lights view steps tracks dash hours labels bucket-wear engine-bay');
  assert.deepEqual(items.filter((item) => everyday.includes(item.key) && item.critical).map(nameOf), []);
});

test("a critical item's hint does not fail it for want of oil or grease", () => {
  const upkeep = /\b(greased|oiled|lubricated|at level|(oil|fluids) at (the|their) marks?)\b/i;
  assert.deepEqual(items.filter((item) => item.critical && upkeep.test(item.hint)).map(nameOf), []);
});
