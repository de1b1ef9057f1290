-- A check-in is its own score event, and one index serves a logbook.
DROP INDEX `check_ins_user_route`;--> statement-breakpoint
DROP INDEX `check_ins_user_date`;--> statement-breakpoint
DROP INDEX `check_ins_route_date`;--> statement-breakpoint
CREATE INDEX `check_ins_logbook` ON `check_ins` (`user_id`,`imported`,`date`,`created_at`,`route_id`);--> statement-breakpoint
CREATE INDEX `check_ins_route_date` ON `check_ins` (`route_id`,`date`,`created_at`) WHERE imported = 0;--> statement-breakpoint
CREATE TABLE `new_score_events` (
	`kind` text NOT NULL,
	`source_id` text NOT NULL,
	`user_id` text NOT NULL,
	`route_id` text NOT NULL,
	`day` text NOT NULL,
	`created_at` text NOT NULL,
	PRIMARY KEY(`kind`, `source_id`),
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`route_id`) REFERENCES `routes`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "score_events_kind" CHECK(kind != 'checkIn')
) WITHOUT ROWID;--> statement-breakpoint
INSERT INTO `new_score_events` SELECT * FROM `score_events` NOT INDEXED WHERE `kind` != 'checkIn' ORDER BY `kind`, `source_id`;--> statement-breakpoint
DROP TABLE `score_events`;--> statement-breakpoint
ALTER TABLE `new_score_events` RENAME TO `score_events`;--> statement-breakpoint
CREATE INDEX `score_events_user` ON `score_events` (`user_id`,`day`,`created_at`);--> statement-breakpoint
-- The same columns and rows, stored in the order of their key.
CREATE TABLE `new_ranking_entries` (
	`period` text NOT NULL,
	`period_key` text NOT NULL,
	`subject_type` text NOT NULL,
	`subject_id` text NOT NULL,
	`score` integer NOT NULL,
	`reached_at` text NOT NULL,
	PRIMARY KEY(`period_key`, `subject_type`, `subject_id`)
) WITHOUT ROWID;--> statement-breakpoint
INSERT INTO `new_ranking_entries` SELECT * FROM `ranking_entries` NOT INDEXED ORDER BY `period_key`, `subject_type`, `subject_id`;--> statement-breakpoint
DROP TABLE `ranking_entries`;--> statement-breakpoint
ALTER TABLE `new_ranking_entries` RENAME TO `ranking_entries`;--> statement-breakpoint
CREATE INDEX `ranking_entries_order` ON `ranking_entries` (`period_key`,`subject_type`,score desc,`reached_at`,`subject_id`) WHERE subject_type = 'user';--> statement-breakpoint
CREATE TABLE `new_ranking_tiers` (
	`period_key` text NOT NULL,
	`score` integer NOT NULL,
	`reached_on` text NOT NULL,
	`members` integer NOT NULL,
	PRIMARY KEY(`period_key`, `score`, `reached_on`)
) WITHOUT ROWID;--> statement-breakpoint
INSERT INTO `new_ranking_tiers` SELECT * FROM `ranking_tiers` NOT INDEXED ORDER BY `period_key`, `score`, `reached_on`;--> statement-breakpoint
DROP TABLE `ranking_tiers`;--> statement-breakpoint
ALTER TABLE `new_ranking_tiers` RENAME TO `ranking_tiers`;--> statement-breakpoint
CREATE TABLE `new_changes` (
	`user_id` text NOT NULL,
	`type` text NOT NULL,
	`id` text NOT NULL,
	`seq` integer NOT NULL,
	PRIMARY KEY(`user_id`, `type`, `id`),
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
) WITHOUT ROWID;--> statement-breakpoint
INSERT INTO `new_changes` SELECT * FROM `changes` NOT INDEXED ORDER BY `user_id`, `type`, `id`;--> statement-breakpoint
DROP TABLE `changes`;--> statement-breakpoint
ALTER TABLE `new_changes` RENAME TO `changes`;--> statement-breakpoint
CREATE UNIQUE INDEX `changes_order` ON `changes` (`user_id`,`seq`);--> statement-breakpoint
CREATE TABLE `new_user_badges` (
	`user_id` text NOT NULL,
	`code` text NOT NULL,
	`earned_at` text NOT NULL,
	PRIMARY KEY(`user_id`, `code`),
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
) WITHOUT ROWID;--> statement-breakpoint
INSERT INTO `new_user_badges` SELECT * FROM `user_badges` NOT INDEXED ORDER BY `user_id`, `code`;--> statement-breakpoint
DROP TABLE `user_badges`;--> statement-breakpoint
ALTER TABLE `new_user_badges` RENAME TO `user_badges`;--> statement-breakpoint
CREATE TABLE `new_votes` (
	`user_id` text NOT NULL,
	`route_id` text NOT NULL,
	`rating` integer NOT NULL,
	PRIMARY KEY(`user_id`, `route_id`),
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`route_id`) REFERENCES `routes`(`id`) ON UPDATE no action ON DELETE no action
) WITHOUT ROWID;--> statement-breakpoint
INSERT INTO `new_votes` SELECT * FROM `votes` NOT INDEXED ORDER BY `user_id`, `route_id`;--> statement-breakpoint
DROP TABLE `votes`;--> statement-breakpoint
ALTER TABLE `new_votes` RENAME TO `votes`;--> statement-breakpoint
CREATE TABLE `new_vote_counts` (
	`route_id` text NOT NULL,
	`rating` integer NOT NULL,
	`count` integer NOT NULL,
	PRIMARY KEY(`route_id`, `rating`),
	FOREIGN KEY (`route_id`) REFERENCES `routes`(`id`) ON UPDATE no action ON DELETE no action
) WITHOUT ROWID;--> statement-breakpoint
INSERT INTO `new_vote_counts` SELECT * FROM `vote_counts` NOT INDEXED ORDER BY `route_id`, `rating`;--> statement-breakpoint
DROP TABLE `vote_counts`;--> statement-breakpoint
ALTER TABLE `new_vote_counts` RENAME TO `vote_counts`;--> statement-breakpoint
CREATE TABLE `new_photo_likes` (
	`photo_id` text NOT NULL,
	`user_id` text NOT NULL,
	`recent` integer DEFAULT true NOT NULL,
	`created_at` text NOT NULL,
	PRIMARY KEY(`user_id`, `photo_id`),
	FOREIGN KEY (`photo_id`) REFERENCES `photos`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
) WITHOUT ROWID;--> statement-breakpoint
INSERT INTO `new_photo_likes` SELECT * FROM `photo_likes` NOT INDEXED ORDER BY `user_id`, `photo_id`;--> statement-breakpoint
DROP TABLE `photo_likes`;--> statement-breakpoint
ALTER TABLE `new_photo_likes` RENAME TO `photo_likes`;--> statement-breakpoint
CREATE INDEX `photo_likes_photo` ON `photo_likes` (`photo_id`);--> statement-breakpoint
CREATE INDEX `photo_likes_recent` ON `photo_likes` (`created_at`) WHERE recent = 1;--> statement-breakpoint
CREATE TABLE `new_favourites` (
	`user_id` text NOT NULL,
	`route_id` text NOT NULL,
	`created_at` text NOT NULL,
	PRIMARY KEY(`user_id`, `route_id`),
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`route_id`) REFERENCES `routes`(`id`) ON UPDATE no action ON DELETE no action
) WITHOUT ROWID;--> statement-breakpoint
INSERT INTO `new_favourites` SELECT * FROM `favourites` NOT INDEXED ORDER BY `user_id`, `route_id`;--> statement-breakpoint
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
) WITHOUT ROWID;--> statement-breakpoint
INSERT INTO `new_list_items` SELECT * FROM `list_items` NOT INDEXED ORDER BY `list_id`, `route_id`;--> statement-breakpoint
DROP TABLE `list_items`;--> statement-breakpoint
ALTER TABLE `new_list_items` RENAME TO `list_items`;--> statement-breakpoint
CREATE TABLE `new_sessions` (
	`token_hash` text PRIMARY KEY NOT NULL,
	`user_id` text NOT NULL,
	`expires_at` text NOT NULL,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
) WITHOUT ROWID;--> statement-breakpoint
INSERT INTO `new_sessions` SELECT * FROM `sessions` NOT INDEXED ORDER BY `token_hash`;--> statement-breakpoint
DROP TABLE `sessions`;--> statement-breakpoint
ALTER TABLE `new_sessions` RENAME TO `sessions`;--> statement-breakpoint
CREATE INDEX `sessions_user` ON `sessions` (`user_id`);--> statement-breakpoint
CREATE TABLE `new_users` (
	`id` text PRIMARY KEY NOT NULL,
	`display_name` text NOT NULL,
	`avatar_url` text,
	`role` text DEFAULT 'member' NOT NULL,
	`reputation` integer DEFAULT 0 NOT NULL,
	`completed_count` integer DEFAULT 0 NOT NULL,
	`max_altitude_m` integer DEFAULT 0 NOT NULL,
	`total_gain_m` integer DEFAULT 0 NOT NULL,
	`regions_count` integer DEFAULT 0 NOT NULL,
	`onboarded` integer DEFAULT false NOT NULL,
	`created_at` text NOT NULL,
	`terms_accepted_at` text,
	`suspended_at` text,
	`deleted_at` text
) WITHOUT ROWID;--> statement-breakpoint
INSERT INTO `new_users` SELECT * FROM `users` NOT INDEXED ORDER BY `id`;--> statement-breakpoint
DROP TABLE `users`;--> statement-breakpoint
ALTER TABLE `new_users` RENAME TO `users`;--> statement-breakpoint
CREATE INDEX `users_deleted` ON `users` (`deleted_at`) WHERE deleted_at is not null;--> statement-breakpoint
-- Members catch up with corrections and closures when they are next read. All are up to date.
ALTER TABLE `users` ADD `stats_edition` text DEFAULT '' NOT NULL;--> statement-breakpoint
UPDATE `users` SET `stats_edition` = `figure_editions`.`id` FROM `figure_editions`;--> statement-breakpoint
ALTER TABLE `users` ADD `closures_heard` integer DEFAULT 0 NOT NULL;--> statement-breakpoint
CREATE TABLE `closures` (
	`number` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`route_id` text NOT NULL,
	`created_at` text NOT NULL,
	FOREIGN KEY (`route_id`) REFERENCES `routes`(`id`) ON UPDATE no action ON DELETE no action
);
