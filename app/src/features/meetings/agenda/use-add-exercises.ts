import { addAgendaItems } from '@forum/core/features/meetings/agenda/commands';
import { copyExercise, type Exercise } from '@forum/core/features/meetings/templates/tables';
import { useSync } from '@/data/sync-context';
import { useExecute } from '@/data/use-action';

/** Returns a function that appends templates to the agenda of `meetingId`. */
export function useAddExercises(meetingId: string): (exercises: readonly Exercise[]) => Promise<boolean> {
  const sync = useSync();
  const execute = useExecute();
  return (exercises) => {
    const items = exercises.map((exercise) => ({
      ...copyExercise(exercise),
      id: sync.generateId(),
      presenterId: null,
    }));
    return execute(addAgendaItems, { meetingId, items });
  };
}
