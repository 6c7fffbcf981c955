// Makes all the water and country data: see docs/water-data.md.
import { makeOverview, outlineCoverage, readCountries } from './countries';
import { COVERAGE_OUTLINES, makeCoverage } from './coverage';
import { makeAddedWaters, makeLakes } from './lakes';
import { makeShores } from './shores';
import { makeTowns, TOWNS } from './towns';
import { inProject, openWorkshop, runTool } from './workshop';

const STEPS = [
  openWorkshop,
  readCountries,
  outlineCoverage,
  makeCoverage,
  makeShores,
  makeAddedWaters,
  makeLakes,
  makeOverview,
  makeTowns,
];

for (const step of STEPS) {
  console.log(step.name);
  step();
}
runTool(inProject('node_modules/.bin/prettier'), [
  '--write',
  inProject(COVERAGE_OUTLINES),
  inProject(TOWNS),
]);
