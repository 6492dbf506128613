import type { LucideIcon } from 'lucide-react-native';
import Baby from 'lucide-react-native/icons/baby';
import Bed from 'lucide-react-native/icons/bed';
import Bike from 'lucide-react-native/icons/bike';
import BookOpen from 'lucide-react-native/icons/book-open';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Brush from 'lucide-react-native/icons/brush';
import Bus from 'lucide-react-native/icons/bus';
import Calculator from 'lucide-react-native/icons/calculator';
import Camera from 'lucide-react-native/icons/camera';
import Car from 'lucide-react-native/icons/car';
import Church from 'lucide-react-native/icons/church';
import Code from 'lucide-react-native/icons/code';
import Coffee from 'lucide-react-native/icons/coffee';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import Dog from 'lucide-react-native/icons/dog';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Flower2 from 'lucide-react-native/icons/flower-2';
import Footprints from 'lucide-react-native/icons/footprints';
import Gamepad2 from 'lucide-react-native/icons/gamepad-2';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Heart from 'lucide-react-native/icons/heart';
import House from 'lucide-react-native/icons/house';
import Languages from 'lucide-react-native/icons/languages';
import Laptop from 'lucide-react-native/icons/laptop';
import Leaf from 'lucide-react-native/icons/leaf';
import Mail from 'lucide-react-native/icons/mail';
import Moon from 'lucide-react-native/icons/moon';
import Mountain from 'lucide-react-native/icons/mountain';
import Music from 'lucide-react-native/icons/music';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import Pencil from 'lucide-react-native/icons/pencil';
import Phone from 'lucide-react-native/icons/phone';
import Pill from 'lucide-react-native/icons/pill';
import Plane from 'lucide-react-native/icons/plane';
import Presentation from 'lucide-react-native/icons/presentation';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import ShowerHead from 'lucide-react-native/icons/shower-head';
import Star from 'lucide-react-native/icons/star';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Sun from 'lucide-react-native/icons/sun';
import Tv from 'lucide-react-native/icons/tv';
import Users from 'lucide-react-native/icons/users';
import Utensils from 'lucide-react-native/icons/utensils';
import Wallet from 'lucide-react-native/icons/wallet';
import WashingMachine from 'lucide-react-native/icons/washing-machine';
import Waves from 'lucide-react-native/icons/waves';
import Wrench from 'lucide-react-native/icons/wrench';

/** The keys are stored in `Activity.icon` and synced, so they never change. */
export const ACTIVITY_ICONS: ReadonlyMap<string, { label: string; Glyph: LucideIcon }> = new Map([
  ['laptop', { label: 'Laptop', Glyph: Laptop }],
  ['users', { label: 'People', Glyph: Users }],
  ['utensils', { label: 'Meal', Glyph: Utensils }],
  ['dumbbell', { label: 'Dumbbell', Glyph: Dumbbell }],
  ['book-open', { label: 'Book', Glyph: BookOpen }],
  ['heart', { label: 'Heart', Glyph: Heart }],
  ['shopping-bag', { label: 'Shopping bag', Glyph: ShoppingBag }],
  ['bed', { label: 'Bed', Glyph: Bed }],
  ['bus', { label: 'Bus', Glyph: Bus }],
  ['coffee', { label: 'Coffee', Glyph: Coffee }],
  ['graduation-cap', { label: 'Graduation cap', Glyph: GraduationCap }],
  ['music', { label: 'Music', Glyph: Music }],
  ['bike', { label: 'Bike', Glyph: Bike }],
  ['dog', { label: 'Dog', Glyph: Dog }],
  ['baby', { label: 'Baby', Glyph: Baby }],
  ['brush', { label: 'Brush', Glyph: Brush }],
  ['briefcase', { label: 'Briefcase', Glyph: Briefcase }],
  ['phone', { label: 'Phone', Glyph: Phone }],
  ['house', { label: 'House', Glyph: House }],
  ['leaf', { label: 'Leaf', Glyph: Leaf }],
  ['code', { label: 'Code', Glyph: Code }],
  ['pill', { label: 'Pill', Glyph: Pill }],
  ['plane', { label: 'Plane', Glyph: Plane }],
  ['gamepad-2', { label: 'Games', Glyph: Gamepad2 }],
  ['pencil', { label: 'Pencil', Glyph: Pencil }],
  ['mail', { label: 'Mail', Glyph: Mail }],
  ['presentation', { label: 'Presentation', Glyph: Presentation }],
  ['stethoscope', { label: 'Stethoscope', Glyph: Stethoscope }],
  ['flask-conical', { label: 'Science', Glyph: FlaskConical }],
  ['calculator', { label: 'Calculator', Glyph: Calculator }],
  ['languages', { label: 'Languages', Glyph: Languages }],
  ['footprints', { label: 'Footprints', Glyph: Footprints }],
  ['waves', { label: 'Waves', Glyph: Waves }],
  ['mountain', { label: 'Mountain', Glyph: Mountain }],
  ['flower-2', { label: 'Flower', Glyph: Flower2 }],
  ['sun', { label: 'Sun', Glyph: Sun }],
  ['moon', { label: 'Moon', Glyph: Moon }],
  ['shower-head', { label: 'Shower', Glyph: ShowerHead }],
  ['cooking-pot', { label: 'Cooking pot', Glyph: CookingPot }],
  ['washing-machine', { label: 'Washing machine', Glyph: WashingMachine }],
  ['wrench', { label: 'Wrench', Glyph: Wrench }],
  ['car', { label: 'Car', Glyph: Car }],
  ['wallet', { label: 'Wallet', Glyph: Wallet }],
  ['tv', { label: 'TV', Glyph: Tv }],
  ['camera', { label: 'Camera', Glyph: Camera }],
  ['party-popper', { label: 'Party', Glyph: PartyPopper }],
  ['church', { label: 'Worship', Glyph: Church }],
  ['star', { label: 'Star', Glyph: Star }],
]);
