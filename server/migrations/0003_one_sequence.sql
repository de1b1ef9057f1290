CREATE TABLE `awaited_rows` (
	`hash` text PRIMARY KEY NOT NULL,
	`removed` integer,
	`guards` text
);
--> statement-breakpoint
CREATE TABLE `runs` (
	`first` integer PRIMARY KEY NOT NULL,
	`last` integer NOT NULL,
	`clock` integer NOT NULL
);
--> statement-breakpoint
ALTER TABLE `changes` ADD `stamps` text;--> statement-breakpoint
-- Each member's changes were numbered apart. The one sequence goes on from the highest of them.
INSERT INTO `runs` (`first`, `last`, `clock`) VALUES (
	0,
	max((SELECT coalesce(max(`seq`), 0) FROM `changes`), (SELECT coalesce(max(`epoch`), 0) FROM `epochs`)),
	0
);
