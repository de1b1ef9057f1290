CREATE INDEX `check_ins_route` ON `check_ins` (`route_id`);--> statement-breakpoint
CREATE INDEX `favourites_route` ON `favourites` (`route_id`);--> statement-breakpoint
CREATE INDEX `group_notes_route` ON `group_notes` (`route_id`);--> statement-breakpoint
CREATE INDEX `list_items_route` ON `list_items` (`route_id`);--> statement-breakpoint
CREATE INDEX `photos_route` ON `photos` (`route_id`);