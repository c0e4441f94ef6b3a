export interface InsightsTables {}
