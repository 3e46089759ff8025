CREATE TABLE `convertInput` (
	`id` integer PRIMARY KEY NOT NULL,
	`currencyCode` text NOT NULL,
	`amount` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `customRules` (
	`id` text PRIMARY KEY NOT NULL,
	`from` text NOT NULL,
	`to` text NOT NULL,
	`name` text,
	`fixedRate` text,
	`isFixedRateInverted` integer NOT NULL,
	`feePct` text NOT NULL,
	`flatFee` text NOT NULL,
	`isActive` integer NOT NULL,
	`activatedAt` integer
);
--> statement-breakpoint
CREATE TABLE `entitlement` (
	`id` integer PRIMARY KEY NOT NULL,
	`isPro` integer NOT NULL,
	`plan` text NOT NULL,
	`expiresAt` integer
);
--> statement-breakpoint
CREATE TABLE `usage` (
	`id` integer PRIMARY KEY NOT NULL,
	`weekStart` text NOT NULL,
	`aiScans` integer NOT NULL,
	`liveSessions` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `conversions` (
	`id` text PRIMARY KEY NOT NULL,
	`quotes` text NOT NULL,
	FOREIGN KEY (`id`) REFERENCES `historyEntries`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `historyEntries` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` integer NOT NULL,
	`type` text NOT NULL,
	`label` text,
	`from` text NOT NULL,
	`to` text NOT NULL,
	`amount` text,
	`result` text,
	`quote` text,
	`isDeleted` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE INDEX `historyEntriesByDate` ON `historyEntries` (`createdAt`,`id`);--> statement-breakpoint
CREATE INDEX `historyEntriesByType` ON `historyEntries` (`type`,`createdAt`,`id`);--> statement-breakpoint
CREATE TABLE `rateSeries` (
	`currencyCode` text NOT NULL,
	`range` text NOT NULL,
	`ratesFetchedAt` text NOT NULL,
	`points` text NOT NULL,
	PRIMARY KEY(`currencyCode`, `range`)
);
--> statement-breakpoint
CREATE TABLE `rateSnapshot` (
	`id` integer PRIMARY KEY NOT NULL,
	`base` text NOT NULL,
	`rates` text NOT NULL,
	`rateDates` text NOT NULL,
	`fetchedAt` text NOT NULL,
	`receivedAt` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `scanItems` (
	`id` text PRIMARY KEY NOT NULL,
	`scanId` text NOT NULL,
	`position` integer NOT NULL,
	`label` text NOT NULL,
	`translatedLabel` text,
	`isPartialTranslation` integer NOT NULL,
	`description` text,
	`section` text,
	`translatedSection` text,
	`amount` text NOT NULL,
	`orderQuantity` integer NOT NULL,
	`labelBoundingBox` text,
	`priceBoundingBox` text,
	FOREIGN KEY (`scanId`) REFERENCES `scans`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `scanItemsByScan` ON `scanItems` (`scanId`,`position`);--> statement-breakpoint
CREATE TABLE `scans` (
	`id` text PRIMARY KEY NOT NULL,
	`mode` text NOT NULL,
	`photoName` text,
	`photoAspectRatio` real,
	`isCurrencyUnknown` integer DEFAULT false NOT NULL,
	`isInThousands` integer DEFAULT false NOT NULL,
	`sourceLanguage` text,
	`requestedLanguage` text,
	`translationLanguage` text,
	`subtotal` text,
	`tax` text,
	`tip` text,
	`total` text,
	FOREIGN KEY (`id`) REFERENCES `historyEntries`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `favorites` (
	`code` text PRIMARY KEY NOT NULL,
	`position` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`installationId` text NOT NULL,
	`homeCurrency` text NOT NULL,
	`language` text NOT NULL,
	`offlineMode` integer DEFAULT false NOT NULL,
	`tipsSeen` integer DEFAULT false NOT NULL,
	`widgetPairs` text,
	`lastSourceCurrency` text,
	`livePair` text,
	`chartPair` text,
	`chartRange` text DEFAULT '3M' NOT NULL
);
