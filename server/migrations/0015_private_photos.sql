ALTER TABLE `photos` ADD `kept_private` integer DEFAULT false NOT NULL;--> statement-breakpoint
CREATE INDEX `line_offers_route` ON `line_offers` (`route_id`);--> statement-breakpoint
CREATE INDEX `own_routes_route` ON `own_routes` (`route_id`) WHERE route_id is not null;--> statement-breakpoint
UPDATE `photos` SET `kept_private` = true
WHERE `status` = 'private' OR `check_in_id` IN (SELECT `id` FROM `check_ins` WHERE `check_ins`.`kept_private`);
