// Names, then the grams in one piece or portion (our guess), then kcal, protein, carbs and fat per
// 100 g (USDA FNDDS 2021-2023, public domain).
const TABLE = `
egg, boiled egg: 50 143 12.4 1 10
fried egg, scrambled egg: 55 185 11.6 0.9 15
omelette, omelet: 120 185 11.6 0.9 15
egg white: 33 52 10.7 2.4 0
toast: 25 293 10.4 54.1 3.9
bread: 28 267 9.4 49.2 3.6
whole wheat bread, whole wheat toast: 36 254 12.3 43.1 3.5
bagel: 105 264 10.6 52.4 1.3
croissant: 57 406 8.2 45.8 21
muffin: 130 375 4.5 53 16.1
pancake: 50 282 7.4 35.3 12.1
waffle: 75 373 8.7 41.5 18.8
oatmeal, porridge: 240 76 2.2 11.2 2.6
oats: 40 379 13.2 67.7 6.5
granola: 55 420 9.8 67.3 13
cereal, corn flakes: 40 365 6.4 79.5 1.6
tortilla, wrap: 45 306 8.2 49.4 8
rice: 158 129 2.7 28 0.3
brown rice: 196 123 2.4 25.8 1.1
fried rice: 166 174 3.8 32.5 3.2
pasta, spaghetti: 200 157 5.8 30.7 0.9
noodles: 160 137 4.5 25 2.1
quinoa: 170 120 4.4 21.2 1.9
couscous: 160 111 3.8 23.1 0.2
potato: 170 93 1.9 21.4 0.1
mashed potato: 210 114 2.1 17.6 4.1
sweet potato: 150 82 1.6 18 0.4
fries: 110 225 2.5 23.2 14.1
chips, crisps: 28 532 6.4 53.8 34
chicken breast, chicken: 150 176 29.6 0 5.5
chicken thigh: 80 192 24.1 0 9.9
chicken nugget, nugget: 16 307 15.9 14.9 20.4
turkey: 100 139 28.8 0 2.1
steak, beef: 180 229 27 0 12.9
ground beef, mince: 115 261 25.6 0 16.8
bacon: 8 484 37.4 1.9 35.8
ham: 30 117 19 1.6 3.9
sausage: 75 325 18.5 1.4 27.2
salmon: 140 274 25.4 0 18.4
tuna: 115 85 19 0.1 0.9
shrimp, prawns: 100 146 15.5 4.9 6.7
tofu: 125 61 7.2 1.2 3.7
lentils: 180 166 8.4 18.7 6.9
beans: 180 181 8.2 22 7
chickpeas: 180 211 8.2 25.5 8.9
hummus: 60 243 7.3 14.9 17.1
milk: 244 52 3.3 4.8 2.1
skim milk: 244 34 3.4 4.9 0.1
oat milk: 244 45 0.7 5.4 2.3
almond milk: 244 15 0.6 0.3 1.2
greek yogurt, greek yoghurt: 170 59 10.3 3.6 0.4
yogurt, yoghurt: 170 94 6.7 10.2 2.9
cottage cheese: 110 82 11 4.3 2.3
cheese, cheddar: 28 409 23.3 2.4 34
mozzarella: 28 296 23.7 4.4 20.4
cream cheese: 30 343 5.8 4.6 33.5
butter: 7 743 0.8 0.1 82.2
olive oil, oil: 14 900 0 0 100
mayonnaise, mayo: 14 680 1 0.6 74.8
ketchup: 17 109 1.1 27.1 0.3
honey: 20 304 0.3 82.4 0
jam, jelly: 20 278 0.4 68.9 0.1
sugar: 4 401 0 99.6 0.3
peanut butter: 32 598 22.2 22.3 51.4
almonds, nuts: 28 598 21 21 52.5
peanuts: 28 587 24.4 21.3 49.7
walnuts: 28 730 14.6 10.9 69.7
banana: 126 97 0.7 22.7 0.3
apple: 200 61 0.2 14.8 0.1
orange: 154 50 0.9 11.8 0.1
pear: 180 59 0.4 15.2 0.1
grapes: 150 83 0.9 19.4 0.2
strawberries: 150 36 0.6 8 0.2
blueberries, berries: 75 64 0.7 14.6 0.3
mango: 210 60 0.8 15 0.4
avocado: 150 160 2 8.5 14.7
broccoli: 90 39 2.6 6.3 0.3
spinach: 50 27 2.9 2.4 0.6
carrot: 60 44 0.9 9.7 0.2
tomato: 125 20 0.8 4 0.3
cucumber: 100 16 0.6 3 0.2
green beans: 100 40 2 7.4 0.3
peas: 80 81 5.4 14.4 0.4
corn: 100 86 3.3 18.7 1.4
salad: 70 21 1.3 3.4 0.2
caesar salad: 160 77 4 7.5 3.4
pizza: 119 266 11.4 33.3 9.7
hamburger, burger: 145 288 17.5 20.7 14.4
cheeseburger: 165 296 17.9 18.7 16.1
burrito: 330 219 11.1 23.9 8.5
taco: 105 246 15.3 15.6 13.6
sushi: 180 94 2.9 18.4 0.7
sandwich: 140 287 12.8 33.8 12
soup: 300 49 3.5 6.1 1.3
chili: 300 118 9.8 10.2 4.3
lasagna, lasagne: 300 139 7.5 16.2 5
chicken curry, curry: 300 107 6.5 6.5 6.5
whey, protein powder, whey protein: 31 352 78.1 6.2 1.6
protein shake, shake: 340 61 6.6 0.8 3.4
protein bar, bar: 55 386 22.4 55.2 9.9
chocolate, chocolate bar: 40 550 5.1 60 32.2
cookie, biscuit: 30 492 5.1 65.4 24.7
ice cream: 120 207 3.5 23.6 11
doughnut, donut: 75 426 5.5 49.5 22.9
popcorn: 40 518 9.1 55 30.6
rice cake: 9 392 7.1 81.1 4.3
coffee: 240 1 0.1 0 0
latte, cappuccino: 360 43 2.8 4.3 1.6
tea: 240 1 0 0.3 0
orange juice, juice: 248 47 0.8 10.2 0.3
cola, coke, soda: 360 42 0 10.4 0.2
beer: 360 43 0.5 3.5 0
wine: 150 85 0.1 2.6 0`;

/** Longest names first, so that "sweet potato" is found before "potato". */
export const FOODS = TABLE.trim()
  .split('\n')
  .flatMap((line) => {
    const [names, figures] = line.split(': ');
    const [portionGrams, kcal, proteinG, carbsG, fatG] = figures.split(' ').map(Number);
    const per100g = { kcal, proteinG, carbsG, fatG };
    return names.split(', ').map((name) => ({ name, portionGrams, per100g }));
  })
  .sort((first, second) => second.name.length - first.name.length);
