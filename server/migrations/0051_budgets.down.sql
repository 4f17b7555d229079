DROP TABLE budget_alerts;
DROP TABLE budget_limits;
