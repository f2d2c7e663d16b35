export type MoodParamList = {
  Mood: undefined;
};

export function renderMoodRoutes() {
  return null;
}
