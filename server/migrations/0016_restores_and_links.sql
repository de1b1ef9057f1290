CREATE TABLE `__new_group_removals` (
	`group_id` text NOT NULL,
	`user_id` text NOT NULL,
	PRIMARY KEY(`group_id`, `user_id`)
);
--> statement-breakpoint
INSERT INTO `__new_group_removals`("group_id", "user_id") SELECT "group_id", "user_id" FROM `group_removals`;--> statement-breakpoint
DROP TABLE `group_removals`;--> statement-breakpoint
ALTER TABLE `__new_group_removals` RENAME TO `group_removals`;--> statement-breakpoint
CREATE INDEX `group_removals_user` ON `group_removals` (`user_id`);--> statement-breakpoint
ALTER TABLE `lists` ADD `link_key` text;--> statement-breakpoint
ALTER TABLE `photo_likes` ADD `counted` integer DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE `receipts` ADD `seq` integer;--> statement-breakpoint
UPDATE `photo_likes` SET `counted` = false
WHERE `user_id` IN (SELECT `id` FROM `users` WHERE `suspended_at` IS NOT NULL);--> statement-breakpoint
UPDATE `photos` SET (`like_count`, `recent_like_count`) = (
	SELECT count(*), coalesce(sum(`recent`), 0) FROM `photo_likes` WHERE `photo_id` = `photos`.`id` AND `counted`
) WHERE `id` IN (SELECT `photo_id` FROM `photo_likes` WHERE NOT `counted`);
