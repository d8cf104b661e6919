en: |
  the leaves are turning yellow
  my wheat has yellow stripes on the leaves
  there are brown spots on the rice leaves
  why are my chilli leaves curling
  the plants are wilting suddenly
  flowers are falling off my tomato
  there are holes in the leaves
  white powder on the leaves what is it
  the tips of the leaves are drying
  plants are dying in patches
  the fruits are cracking
  the roots have gone black and soft
  the ears are white and empty
  cotton leaves have become red
  the stem is rotting near the ground
  something is wrong with my plants
  the plants are short and pale
  leaves are sticky and black
  the middle shoot has dried up
  my crop looks burnt
  the seedlings are falling over
  no grain is forming in the pods
  what is causing these marks on the fruit
  leaves turned yellow after watering
  farmer asked about yellowing in wheat crop
  yellowing of leaves in paddy
  information regarding flower drop in brinjal
  fruit dropping problem in mango
  control of flower and fruit drop
  drying of plants in gram
  leaf curling in tomato
  black spots on leaves of groundnut
  asked about button shedding in coconut
  reddening of cotton leaves
  yellowness in sugarcane
  tip burning in onion
  fruit rotting in bottle gourd
  stunted plants with yelow leafs
  leaves are drying from the edge in banana
  how to control yellowing of nursery
  square and boll shedding
  discoloration of grains in paddy
  problem of leaf fall in lemon
  wrinkled and twisted leaves in papaya
  There are spots on the leaves
  The plants are wilting
  flowers are not setting fruit
  no flowering in the tree
  plants turning yellow and dying
  leaves becoming white
  premature nut fall
  fruits are small and deformed
  gum is oozing from the trunk
  the seed did not germinate
  grains are chaffy
  the crop has lodged
  twigs are drying from the top
  leaves have silver streaks
  webs under the leaves
  asked about medicine for yellow leaves
  control of flower shedding in pulses
  leaf shrinking problem
  upper leaves are burning
  roots are rotting
  fruit cracking in pomegranate
  plants are yellowish and weak
  control of drying and poor growth
  curled leaves problem
  yellow leaves
  spots on paddy
  tomato plants dying
  the leaves look scorched
  stems are breaking
hi_latn: |
  gehu peela pad raha hai
  dhan ki patti pili ho rahi hai kya kare
  patto par bhure dhabbe hai
  mirch ki pattiya mud rahi hai
  paudhe sukh rahe hai
  tamatar ke phool jhad rahe hain
  phal gir rahe hai kya dale
  fasal me pilapan aa gaya hai
  patti me ched ho rahe hai
  jad sad rahi hai
  paudha murjha raha hai
  kapas ke patte lal ho rahe hai
  bali safed nikal rahi hai
  pyaj ki patti upar se sukh rahi hai
  phal fat rahe hai
  patte sikud rahe hai upay bataye
  lauki ka fal kala hokar sad jata hai
  phool nahi aa rahe
  patti ki nok jal rahi hai
  fasal lal pad rahi hai
  pilapan dur karne ki dawa
  phool girne ki samasya
  dane nahi bhar rahe
  paudhe mar rahe hai
  patte peele hai aur badhwar ruki hai
  patti par daag
  bali sukh gayi
  paudhe gal rahe hai
  patta kukda ho gaya
  fasal jal si gayi hai
  makka ki badhwar ruk gayi hai aur paudhe kamjor hai
  dhan badh nahi raha hai chota reh gaya
  litchi ka manjar gir raha hai
  baingan ke fal tedhe ho rahe hai
  sarso ke paudhe jagah jagah mar rahe hai
  papite ke patte jhad rahe hai
  karela tedha aur pila ho raha hai
  mirch ka paudha gal raha hai
hi: |
  पत्तियाँ पीली हो रही हैं
  गेहूँ की पत्तियों पर पीली धारियाँ हैं
  धान के पत्तों पर भूरे धब्बे दिख रहे हैं
  मिर्च के पत्ते मुड़ रहे हैं क्या कारण है
  पौधे अचानक मुरझा रहे हैं
  टमाटर के फूल झड़ रहे हैं
  पत्तों में छेद हो गए हैं
  पत्तियों पर सफेद पाउडर जैसा जमा है
  जड़ें काली होकर सड़ रही हैं
  बालियाँ सफेद और खाली निकल रही हैं
  फसल जगह जगह से सूख रही है
  फल फट रहे हैं ऐसा क्यों
  पौधे छोटे रह गए और पीले हैं
  कपास के पत्ते लाल पड़ गए
  पत्तों के किनारे जल गए हैं यह क्या है
  मेरी फसल को कुछ हो गया है
  पत्तों पर धब्बे हैं
  पौधे मुरझा रहे हैं
  फूल तो आते हैं पर फल नहीं लगते
  तना नीचे से गल रहा है
  पत्तियाँ चिपचिपी हो गई हैं
  पत्ते पीले पड़ रहे हैं कौन सी बीमारी है
  पत्तों पर जंग जैसा चूरा हाथ में लगता है
  बीच की गोभ सूख कर निकल आती है
  पत्ते ऊपर की ओर कटोरी जैसे हो गए
  फलों पर दाग पड़ रहे हैं
  पत्तियों पर जाले हैं
  दाना काला पड़ गया
  खेत में गोल घेरे में फसल बैठ गई
  टिंडे गिर रहे हैं
  पत्ते सिकुड़ गए हैं
  भिंडी के पौधे बौने रह गए हैं
  लीची का मंजर झड़ रहा है
ta: |
  இலைகள் மஞ்சளாக மாறுகின்றன
  நெல் இலையில் பழுப்புப் புள்ளிகள் இருக்கு
  மிளகாய் இலை சுருண்டு போகுது
  செடிகள் திடீரென வாடுகின்றன
  தக்காளியில் பூ உதிர்கிறது
  இலைகளில் ஓட்டை விழுந்திருக்கு
  இலை மேல் வெள்ளைப் பொடி மாதிரி இருக்கு
  வேர் கருப்பாகி அழுகுது
  கதிர் வெள்ளையாக பதராக வருகிறது
  தென்னையில் குரும்பை கொட்டுது
  வாழை இலை ஓரம் காய்ந்து போகிறது என்ன காரணம்
  காய் வெடிக்கிறது ஏன்
  பயிர் திட்டு திட்டாக கருகுது
  செடி குட்டையாக வெளுத்துப் போயிருக்கு
  என் பயிருக்கு ஏதோ பிரச்சனை
  இலையில் புள்ளிகள் இருக்கு
  செடிகள் வாடுகின்றன
  நடுக்குருத்து காய்ந்து விட்டது
  பிஞ்சு உதிர்ந்து போகுது
  இலை நுனி கருகுகிறது இது என்ன நோய்
  காய் பிடிக்கவில்லை
  இலையில் கண் வடிவப் புள்ளி
  தண்டில் இருந்து சாறு வடியுது
  இலை எல்லாம் சிவப்பா மாறுது
  காயில் ஓட்டை இருக்கு
  மரம் திடீர்னு சாஞ்சு போகுது
  நாற்று அழுகி விழுது
  இலை பிசுபிசுன்னு கருப்பா இருக்கு
  மணி பிடிக்காமல் பதரா போச்சு
  ஓலை மஞ்சளாகி தொங்குது
ta_latn: |
  ilai manjala maarudhu
  nel ilaila pulli pulliya irukku
  ilai surundu pogudhu
  chedi vaadi pogudhu enna kaaranam
  poo kottudhu enna pannalam
  ilaila ottai irukku
  ver azhugudhu
  vazhai ilai kaanju pochu
  kaai udhirudhu yen
  ilai ellam yellow aagudhu
  payir karugudhu
  kurumbai kottudhu
  ilai nuni kaayudhu
  kaai la ottai
  chedi sethu pogudhu
