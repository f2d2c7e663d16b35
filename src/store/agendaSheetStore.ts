import type { AgendaItem } from '@/domain/today/agenda';

import { createStore } from './createStore';

/** The item whose sheet Today shows. It is kept outside the screen, so that the list stays idle. */
export const useAgendaSheetStore = createStore<{ item: AgendaItem | null }>({ item: null });
