import type {Route} from '../http/route';
import type {Job, Sweep} from '../jobs/job';
import type {LiveFeature} from '../realtime/liveServer';

/** What a folder under `features/` adds to the server. */
export interface Feature {
  routes: Route[];
  jobs?: Job[];
  sweeps?: Sweep[];
  live?: LiveFeature;
}
