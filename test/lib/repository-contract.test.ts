// Runs the repository contract suite through the SQL adapter, with each platform's binding rules.
import '../repository/case-contract.test';
import '../repository/favourite-contract.test';
import '../repository/maintenance-contract.test';
import '../repository/timer-contract.test';

jest.mock('../repository/implementations', () => ({
  ...jest.requireActual('../repository/implementations'),
  IMPLEMENTATIONS: jest.requireActual('./device-implementations').DEVICE_IMPLEMENTATIONS,
}));
