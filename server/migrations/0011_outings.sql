CREATE TABLE `kit_ticks` (
	`outing_id` text NOT NULL,
	`user_id` text NOT NULL,
	`item` text NOT NULL,
	`packed` integer NOT NULL,
	PRIMARY KEY(`outing_id`, `user_id`, `item`),
	FOREIGN KEY (`outing_id`) REFERENCES `outings`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `kit_ticks_user` ON `kit_ticks` (`user_id`);--> statement-breakpoint
CREATE TABLE `outing_answers` (
	`outing_id` text NOT NULL,
	`user_id` text NOT NULL,
	`answer` text,
	`note` text,
	`by_link` integer DEFAULT false NOT NULL,
	PRIMARY KEY(`outing_id`, `user_id`),
	FOREIGN KEY (`outing_id`) REFERENCES `outings`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `outing_answers_user` ON `outing_answers` (`user_id`);--> statement-breakpoint
CREATE TABLE `outing_removals` (
	`outing_id` text NOT NULL,
	`user_id` text NOT NULL,
	`removed_from` text NOT NULL,
	PRIMARY KEY(`outing_id`, `user_id`, `removed_from`)
);
--> statement-breakpoint
CREATE INDEX `outing_removals_user` ON `outing_removals` (`user_id`);--> statement-breakpoint
CREATE TABLE `outings` (
	`id` text PRIMARY KEY NOT NULL,
	`organiser_id` text NOT NULL,
	`group_id` text,
	`route_ids` text NOT NULL,
	`date` text NOT NULL,
	`plan` text NOT NULL,
	`meet_at` integer,
	`meeting_place` text,
	`places` integer,
	`cancelled` integer DEFAULT false NOT NULL,
	`invite_code` text NOT NULL,
	`created_at` text NOT NULL,
	FOREIGN KEY (`organiser_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`group_id`) REFERENCES `groups`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `outings_invite_code` ON `outings` (`invite_code`);--> statement-breakpoint
CREATE INDEX `outings_organiser` ON `outings` (`organiser_id`);--> statement-breakpoint
CREATE INDEX `outings_group` ON `outings` (`group_id`);