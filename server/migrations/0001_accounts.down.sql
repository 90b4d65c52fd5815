DROP TABLE sms_usage, otp_codes, users;
