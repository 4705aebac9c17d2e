/** The `demo-` prefix keeps the Firebase CLI and SDKs off hosted services. */
export const DEVELOPMENT_PROJECT_ID = 'demo-inksprig';
export const RUN_SCHEDULED_JOBS_CALLABLE = 'runScheduledJobs';
