export const CORNHOLE_RULES = `
## Scoring

In a **round**, the two sides take turns until each has thrown four bags. Count them where they lie at the end:

- **3 points** for a bag through the hole, even if another bag pushed it in.
- **1 point** for a bag on the board.

## Cancellation

Only the difference counts. Say you have two in and one on (7), and your opponent has one in and one on (4): you score **3** and they score nothing. Equal totals are a **wash**, and nobody scores.

## The target in this app

The first to reach the target, normally 21, wins.

- **Tap points:** work out the difference yourselves, then tap +1 that many times. Don't tap for each bag, or the app may call a winner before the round is over.
- **Rounds:** enter each side's bags in and on, and the app cancels them. Undo takes back a whole round.
- **Best of 3, 5 or 7:** each game is saved separately, and the board shows games won.

## Passing 21

**21 or more** at the end of a round wins. You need neither exactly 21 nor a two-point lead.

Dropping back when you pass 21, usually to 15, 13 or 11, is a **house rule**. To play it, choose Rounds in Setup and turn it on. You then win only by landing on the target exactly.

## Foul bags

A bag scores nothing if it touches the ground before the board, hits something overhead, or is thrown with a foot past the front of your board. Take it off before the next throw, and put back any bag that it moved.

## Hanging bags

A bag hanging in the hole is 1 point until it drops. A bag hanging over the edge is 1 point, unless it touches the ground. If it leans on a bag that is on the ground, take that one away: it counts if it stays up.

## Who throws first

Toss for the first round. After that, whoever **scored last** throws first. A wash keeps the order.

## Distances

The boards' front edges are **27 ft** (8.23 m) apart. A board is 4 ft by 2 ft, with a 6 in hole centred 9 in from the back. Throw from beside your own board. Children usually throw from closer.

Apart from the house rule, this follows the American Cornhole Association's rules.
`;
