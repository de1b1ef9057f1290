-- These are now counted when they are read.
DROP TABLE `ranking_tiers`;--> statement-breakpoint
DROP TABLE `score_events`;--> statement-breakpoint
DROP TABLE `vote_counts`;--> statement-breakpoint
DROP INDEX `check_ins_logbook`;--> statement-breakpoint
DROP INDEX `check_ins_route_date`;--> statement-breakpoint
CREATE INDEX `check_ins_logbook` ON `check_ins` (`user_id`,`imported`,`date`,`created_at`);--> statement-breakpoint
CREATE INDEX `check_ins_climbed` ON `check_ins` (`user_id`,`route_id`,`date`);--> statement-breakpoint
CREATE INDEX `check_ins_route_date` ON `check_ins` (`route_id`,`date`,`created_at`,`user_id`) WHERE imported = 0;--> statement-breakpoint
-- These become ordinary tables, as Drizzle declares them. Members lose their stored totals.
CREATE TABLE `new_users` (
	`id` text PRIMARY KEY NOT NULL,
	`display_name` text NOT NULL,
	`avatar_url` text,
	`role` text DEFAULT 'member' NOT NULL,
	`stats_edition` text DEFAULT '' NOT NULL,
	`closures_heard` integer DEFAULT 0 NOT NULL,
	`onboarded` integer DEFAULT false NOT NULL,
	`created_at` text NOT NULL,
	`terms_accepted_at` text,
	`suspended_at` text,
	`deleted_at` text
);--> statement-breakpoint
INSERT INTO `new_users` SELECT `id`, `display_name`, `avatar_url`, `role`, `stats_edition`, `closures_heard`, `onboarded`, `created_at`, `terms_accepted_at`, `suspended_at`, `deleted_at` FROM `users`;--> statement-breakpoint
DROP TABLE `users`;--> statement-breakpoint
ALTER TABLE `new_users` RENAME TO `users`;--> statement-breakpoint
CREATE INDEX `users_inactive` ON `users` (`id`) WHERE coalesce(suspended_at, deleted_at) is not null;--> statement-breakpoint
CREATE TABLE `new_sessions` (
	`token_hash` text PRIMARY KEY NOT NULL,
	`user_id` text NOT NULL,
	`expires_at` text NOT NULL,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
);--> statement-breakpoint
INSERT INTO `new_sessions` SELECT `token_hash`, `user_id`, `expires_at` FROM `sessions`;--> statement-breakpoint
DROP TABLE `sessions`;--> statement-breakpoint
ALTER TABLE `new_sessions` RENAME TO `sessions`;--> statement-breakpoint
CREATE INDEX `sessions_user` ON `sessions` (`user_id`);--> statement-breakpoint
CREATE TABLE `new_user_badges` (
	`user_id` text NOT NULL,
	`code` text NOT NULL,
	`earned_at` text NOT NULL,
	PRIMARY KEY(`user_id`, `code`),
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
);--> statement-breakpoint
INSERT INTO `new_user_badges` SELECT `user_id`, `code`, `earned_at` FROM `user_badges`;--> statement-breakpoint
DROP TABLE `user_badges`;--> statement-breakpoint
ALTER TABLE `new_user_badges` RENAME TO `user_badges`;--> statement-breakpoint
CREATE TABLE `new_favourites` (
	`user_id` text NOT NULL,
	`route_id` text NOT NULL,
	`created_at` text NOT NULL,
	PRIMARY KEY(`user_id`, `route_id`),
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`route_id`) REFERENCES `routes`(`id`) ON UPDATE no action ON DELETE no action
);--> statement-breakpoint
INSERT INTO `new_favourites` SELECT `user_id`, `route_id`, `created_at` FROM `favourites`;--> statement-breakpoint
DROP TABLE `favourites`;--> statement-breakpoint
ALTER TABLE `new_favourites` RENAME TO `favourites`;--> statement-breakpoint
CREATE TABLE `new_list_items` (
	`list_id` text NOT NULL,
	`route_id` text NOT NULL,
	`note` text,
	`position` integer NOT NULL,
	PRIMARY KEY(`list_id`, `route_id`),
	FOREIGN KEY (`list_id`) REFERENCES `lists`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`route_id`) REFERENCES `routes`(`id`) ON UPDATE no action ON DELETE no action
);--> statement-breakpoint
INSERT INTO `new_list_items` SELECT `list_id`, `route_id`, `note`, `position` FROM `list_items`;--> statement-breakpoint
DROP TABLE `list_items`;--> statement-breakpoint
ALTER TABLE `new_list_items` RENAME TO `list_items`;--> statement-breakpoint
CREATE TABLE `new_photo_likes` (
	`photo_id` text NOT NULL,
	`user_id` text NOT NULL,
	`recent` integer DEFAULT true NOT NULL,
	`created_at` text NOT NULL,
	PRIMARY KEY(`user_id`, `photo_id`),
	FOREIGN KEY (`photo_id`) REFERENCES `photos`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
);--> statement-breakpoint
INSERT INTO `new_photo_likes` SELECT `photo_id`, `user_id`, `recent`, `created_at` FROM `photo_likes`;--> statement-breakpoint
DROP TABLE `photo_likes`;--> statement-breakpoint
ALTER TABLE `new_photo_likes` RENAME TO `photo_likes`;--> statement-breakpoint
CREATE INDEX `photo_likes_photo` ON `photo_likes` (`photo_id`);--> statement-breakpoint
CREATE INDEX `photo_likes_recent` ON `photo_likes` (`created_at`) WHERE recent = 1;--> statement-breakpoint
CREATE TABLE `new_votes` (
	`user_id` text NOT NULL,
	`route_id` text NOT NULL,
	`rating` integer NOT NULL,
	PRIMARY KEY(`user_id`, `route_id`),
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`route_id`) REFERENCES `routes`(`id`) ON UPDATE no action ON DELETE no action
);--> statement-breakpoint
INSERT INTO `new_votes` SELECT `user_id`, `route_id`, `rating` FROM `votes`;--> statement-breakpoint
DROP TABLE `votes`;--> statement-breakpoint
ALTER TABLE `new_votes` RENAME TO `votes`;--> statement-breakpoint
CREATE INDEX `votes_route` ON `votes` (`route_id`,`rating`);--> statement-breakpoint
CREATE TABLE `new_ranking_entries` (
	`period` text NOT NULL,
	`period_key` text NOT NULL,
	`subject_type` text NOT NULL,
	`subject_id` text NOT NULL,
	`score` integer NOT NULL,
	`reached_at` text NOT NULL,
	PRIMARY KEY(`subject_type`, `subject_id`, `period_key`)
);--> statement-breakpoint
INSERT INTO `new_ranking_entries` SELECT `period`, `period_key`, `subject_type`, `subject_id`, `score`, `reached_at` FROM `ranking_entries`
WHERE `subject_id` NOT IN (SELECT `id` FROM `users` WHERE `suspended_at` IS NOT NULL);--> statement-breakpoint
DROP TABLE `ranking_entries`;--> statement-breakpoint
ALTER TABLE `new_ranking_entries` RENAME TO `ranking_entries`;--> statement-breakpoint
CREATE INDEX `ranking_entries_order` ON `ranking_entries` (`period_key`,`subject_type`,score desc,`reached_at`,`subject_id`);--> statement-breakpoint
CREATE TABLE `new_changes` (
	`user_id` text NOT NULL,
	`type` text NOT NULL,
	`id` text NOT NULL,
	`seq` integer NOT NULL,
	PRIMARY KEY(`user_id`, `type`, `id`),
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
);--> statement-breakpoint
INSERT INTO `new_changes` SELECT `user_id`, `type`, `id`, `seq` FROM `changes`;--> statement-breakpoint
DROP TABLE `changes`;--> statement-breakpoint
ALTER TABLE `new_changes` RENAME TO `changes`;--> statement-breakpoint
CREATE UNIQUE INDEX `changes_order` ON `changes` (`user_id`,`seq`);--> statement-breakpoint
-- A receipt keeps the id of the record that it replied with, and no longer a copy of it.
CREATE TABLE `new_receipts` (
	`user_id` text NOT NULL,
	`key` text NOT NULL,
	`request` text NOT NULL,
	`record_id` text NOT NULL,
	PRIMARY KEY(`user_id`, `key`),
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
);--> statement-breakpoint
INSERT INTO `new_receipts` SELECT `user_id`, `key`, `request`, coalesce(CASE
	WHEN `request` LIKE '% /favourites%' OR `request` LIKE '% /reviews%' THEN `reply` ->> 'routeId'
	WHEN `request` LIKE '% /lists/%/items%' THEN (`reply` ->> 'listId') || '/' || (`reply` ->> 'routeId')
	WHEN `request` LIKE '% /blocks%' THEN `reply` ->> 'blockedId'
	ELSE `reply` ->> 'id'
END, '') FROM `receipts`;--> statement-breakpoint
DROP TABLE `receipts`;--> statement-breakpoint
ALTER TABLE `new_receipts` RENAME TO `receipts`;
