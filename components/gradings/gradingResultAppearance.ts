export const GRADING_RESULT_APPEARANCE = {
  pending: { icon: 'hourglass-empty', tone: 'warning' },
  passed: { icon: 'workspace-premium', tone: 'accent' },
  failed: { icon: 'replay', tone: 'danger' },
} as const;
