// Jest loads modules anew for each test file. As parts of one file, these suites share one enumeration.
import './guide-safety/agents';
import './guide-safety/conditions';
import './guide-safety/endings';
import './guide-safety/input-classes';
import './guide-safety/items';
import './guide-safety/refits';
import './guide-safety/spot-tests';
import './guide-safety/step-order';
