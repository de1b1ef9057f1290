CREATE TABLE `hidings` (
	`target_type` text NOT NULL,
	`target_id` text NOT NULL,
	`hidden_at` text NOT NULL,
	PRIMARY KEY(`target_type`, `target_id`)
);
--> statement-breakpoint
CREATE INDEX `hidings_order` ON `hidings` (`hidden_at`,`target_id`);--> statement-breakpoint
ALTER TABLE `lists` ADD `hidden` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `users` ADD `hidden_name` text;--> statement-breakpoint
-- What is hidden already was not dated. Its last report, or else the item itself, gives the time.
INSERT OR IGNORE INTO `hidings` (`target_type`, `target_id`, `hidden_at`)
SELECT `type`, `id`, coalesce(
	(SELECT max(`created_at`) FROM `reports` WHERE `target_type` = `item`.`type` AND `target_id` = `item`.`id`),
	`created_at`
)
FROM (
	SELECT 'photo' AS `type`, `id`, `created_at` FROM `photos` WHERE `status` = 'hidden'
	UNION ALL SELECT 'review', `id`, `created_at` FROM `reviews` WHERE `status` = 'hidden'
	UNION ALL SELECT 'tip', `id`, `created_at` FROM `tips` WHERE `status` = 'hidden'
	UNION ALL SELECT 'conditions', `id`, `created_at` FROM `hidden_sightings` JOIN `check_ins` USING (`user_id`, `id`)
	UNION ALL SELECT 'conditions', `id`, `created_at` FROM `hidden_sightings` JOIN `condition_reports` USING (`user_id`, `id`)
) AS `item`;
