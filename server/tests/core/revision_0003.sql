-- Rows as revision 0003 stores them.
INSERT INTO users (id, auth_subject, display_name, country, currency, experience, role, created_at)
VALUES ('00000000-0000-0000-0000-000000000001', 'zoe@example.com', 'Zoë', 'DE', 'EUR', 'advanced', 'user', '2026-01-05T10:00:00Z');
INSERT INTO user_sessions (id, user_id, expires_at)
VALUES ('00000000-0000-0000-0000-000000000002', '00000000-0000-0000-0000-000000000001', '2026-04-05T10:00:00Z');
INSERT INTO entitlements (user_id, product_id, active)
VALUES ('00000000-0000-0000-0000-000000000001', 'fourscore.plus.yearly', true);
INSERT INTO companies (id, ticker, name, search_terms, last_price)
VALUES (1, 'ACME', 'Acme Corporation', 'acme corporation', 150.25);
INSERT INTO prices (company_id, date, close) VALUES (1, '2026-01-02', 300.5), (1, '2026-01-05', 150.25);
INSERT INTO corporate_actions (company_id, ex_date, type, split_ratio) VALUES (1, '2026-01-05', 'split', 2);
INSERT INTO favorites (user_id, company_id, alert_score, alert_target, alert_news, alert_analyst, alert_earnings, created_at)
VALUES ('00000000-0000-0000-0000-000000000001', 1, true, false, true, false, false, '2026-01-05T10:05:00Z');
