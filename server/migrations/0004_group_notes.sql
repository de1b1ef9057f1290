CREATE TABLE `group_notes` (
	`list_id` text NOT NULL,
	`route_id` text NOT NULL,
	`user_id` text NOT NULL,
	`note` text,
	PRIMARY KEY(`list_id`, `route_id`, `user_id`),
	FOREIGN KEY (`list_id`) REFERENCES `lists`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`route_id`) REFERENCES `routes`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `group_notes_user` ON `group_notes` (`user_id`);--> statement-breakpoint
-- Phones now hold their member's hidden sightings, and must hear of the earlier ones too.
INSERT INTO `changes` (`user_id`, `type`, `id`, `seq`)
SELECT `user_id`, 'hiddenSighting', `id`, (SELECT max(`last`) FROM `runs`) + row_number() OVER ()
FROM `hidden_sightings`;--> statement-breakpoint
UPDATE `runs` SET `last` = `last` + (SELECT count(*) FROM `hidden_sightings`)
WHERE `first` = (SELECT max(`first`) FROM `runs`);
