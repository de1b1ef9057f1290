DROP INDEX `check_ins_logbook`;--> statement-breakpoint
DROP INDEX `check_ins_climbed`;--> statement-breakpoint
DROP INDEX `check_ins_route_date`;--> statement-breakpoint
ALTER TABLE `check_ins` ADD `date_precision` text DEFAULT 'day' NOT NULL;--> statement-breakpoint
ALTER TABLE `check_ins` ADD `times` text;--> statement-breakpoint
ALTER TABLE `check_ins` ADD `partners` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
ALTER TABLE `check_ins` ADD `kept_private` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `check_ins` ADD `import_id` text;--> statement-breakpoint
CREATE INDEX `check_ins_logbook` ON `check_ins` (`user_id`,`imported`,`kept_private`,`date_precision`,`date`,`created_at`);--> statement-breakpoint
CREATE INDEX `check_ins_climbed` ON `check_ins` (`user_id`,`route_id`,`kept_private`,`date`);--> statement-breakpoint
CREATE INDEX `check_ins_route_date` ON `check_ins` (`route_id`,`date`,`created_at`,`user_id`) WHERE imported = 0 and kept_private = 0 and date_precision = 'day';--> statement-breakpoint
ALTER TABLE `user_badges` ADD `shown_at` text;--> statement-breakpoint
UPDATE `user_badges` SET `shown_at` = `earned_at`;--> statement-breakpoint
-- A tick's date is true only if it was edited. Edits are stamped. A row from before there were stamps
-- shows one by a date from before its member joined.
UPDATE `check_ins` SET `date_precision` = 'unknown'
WHERE `imported` AND NOT EXISTS (
	SELECT 1 FROM `changes` JOIN `users` ON `users`.`id` = `changes`.`user_id`
	WHERE `changes`.`user_id` = `check_ins`.`user_id` AND `type` = 'checkIn' AND `changes`.`id` = `check_ins`.`id`
		AND (
			`stamps` ->> 'date' IS NOT NULL
			OR (`stamps` ->> 'created' IS NULL AND `check_ins`.`date` < date(`users`.`created_at`, '-1 day'))
		)
);
