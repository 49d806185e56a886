import type { Store } from '../db/store';
import type { Route } from '../http/router';

export function fileRoutes(_route: Route, _store: Store): void {}
