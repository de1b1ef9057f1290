CREATE TABLE `route_edits` (
	`number` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`route_id` text NOT NULL,
	`kind` text NOT NULL,
	`editor_id` text,
	`before` text NOT NULL,
	`after` text NOT NULL,
	`replaced` text NOT NULL,
	`duplicate_id` text,
	`created_at` text,
	FOREIGN KEY (`route_id`) REFERENCES `routes`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`editor_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`duplicate_id`) REFERENCES `routes`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `route_edits_route` ON `route_edits` (`route_id`);--> statement-breakpoint
CREATE INDEX `route_edits_editor` ON `route_edits` (`editor_id`);--> statement-breakpoint
ALTER TABLE `corrections` ADD `based_on` text DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE `routes` ADD `closure_settled_on` text;--> statement-breakpoint
ALTER TABLE `routes` ADD `merged_into` text;--> statement-breakpoint
ALTER TABLE `routes` ADD `is_merging` integer DEFAULT false NOT NULL;--> statement-breakpoint
-- Earlier edits have no date. They can have answered no closure later than the last catalogue's.
UPDATE `routes` SET `closure_settled_on` = '2026-12-30' WHERE json_type(`edits`, '$.closure') IS NOT NULL;--> statement-breakpoint
-- One entry for each fact that was edited, or each position. A revert goes back to the catalogue.
INSERT INTO `route_edits` (`id`, `route_id`, `kind`, `before`, `after`, `replaced`)
SELECT lower(hex(randomblob(16))), `routes`.`id`, 'earlier', '{}', json_group_object(`fact`.`key`, json(`edits` -> `fact`.`key`)), '{}'
FROM `routes`, json_each(`edits`) AS `fact`
WHERE NOT `added_by_moderator`
GROUP BY `routes`.`id`, CASE `fact`.`key` WHEN 'lng' THEN 'lat' WHEN 'parkingLng' THEN 'parkingLat' ELSE `fact`.`key` END;--> statement-breakpoint
INSERT INTO `route_edits` (`id`, `route_id`, `kind`, `before`, `after`, `replaced`)
SELECT lower(hex(randomblob(16))), `id`, 'earlier', '{"retired":false}', '{"retired":true}', '{}'
FROM `routes` WHERE `retired`;--> statement-breakpoint
-- Waiting suggestions count as made on today's facts, but for a closure that may be newer than they are.
UPDATE `corrections` SET `based_on` = (
	SELECT json_group_object(`fact`.`key`, json(iif(
		`fact`.`key` = 'closure' AND `facts` ->> '$.closure.checkedOn' >= substr(`corrections`.`created_at`, 1, 10),
		'null',
		`facts` -> `fact`.`key`
	)))
	FROM `routes`, json_each(`corrections`.`changes`) AS `fact`
	WHERE `routes`.`id` = `corrections`.`route_id`
) WHERE `status` = 'open';
