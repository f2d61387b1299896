CREATE TABLE `push_registrations` (
	`registration_id` text PRIMARY KEY NOT NULL,
	`session_id` text NOT NULL,
	`user_sub` text NOT NULL,
	`installation_id` text NOT NULL,
	`form_id` text NOT NULL,
	`watch_id` text,
	`watch_expires_at` integer,
	`last_count` integer NOT NULL,
	`received_count` integer NOT NULL,
	`arrival_cursor` text NOT NULL,
	`checked_at` integer NOT NULL,
	FOREIGN KEY (`session_id`) REFERENCES `sessions`(`session_id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `push_registrations_form` ON `push_registrations` (`form_id`,`user_sub`,`installation_id`);--> statement-breakpoint
CREATE INDEX `push_registrations_installation` ON `push_registrations` (`user_sub`,`installation_id`);--> statement-breakpoint
CREATE INDEX `push_registrations_session` ON `push_registrations` (`session_id`);--> statement-breakpoint
CREATE TABLE `sessions` (
	`session_id` text PRIMARY KEY NOT NULL,
	`token_hash` text NOT NULL,
	`encrypted_refresh_token` text NOT NULL,
	`user_sub` text NOT NULL,
	`display_name` text NOT NULL,
	`scopes` text NOT NULL,
	`expires_at` integer NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `sessions_token_hash_unique` ON `sessions` (`token_hash`);