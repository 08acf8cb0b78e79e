import { searchJobs } from '@field-service/sync';
import { configure, fireEvent, render, screen } from '@testing-library/react-native';
import { engine } from '@/api/engine';
import { jobTitle } from '@/utils/jobTitle';
import App from '../App';

configure({ asyncUtilTimeout: 20_000 });

// The engine runs on its own timers, so its updates cannot be wrapped in `act`.
beforeEach(() => void (globalThis.IS_REACT_ACT_ENVIRONMENT = false));

export const read = (query) => engine.getSession().read(query);
export const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
export const openTab = async (name) => fireEvent.press(await screen.findByRole('tab', { name }));
export const heading = (name) => screen.findByRole('heading', { name });

/** The drawer is revealed by an animation, which jest does not run. */
export async function chooseFromMenu(item) {
  fireEvent.press(await screen.findByLabelText(item, { includeHiddenElements: true }));
}

export function open(item) {
  render(<App />);
  return chooseFromMenu(item);
}

/** The job nearest to now that has these values. */
export async function findJob(values) {
  const listings = await read(searchJobs('', new Date().toISOString()));
  const wanted = Object.entries({ status: 'scheduled', ...values });
  return listings.find(({ job }) => wanted.every(([name, value]) => job[name] === value)).job;
}

export async function openJob(job) {
  await open('Jobs search');
  fireEvent.changeText(await screen.findByLabelText('Search jobs'), job.number);
  fireEvent.press(await screen.findByText(jobTitle(job)));
}
