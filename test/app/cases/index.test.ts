import { describeSuites } from '../../support/suites';

describeSuites(__dirname);
