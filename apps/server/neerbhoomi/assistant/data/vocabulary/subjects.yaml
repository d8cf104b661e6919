# Further ways to ask a question of the knowledge base. Their words can come in any order.
scheme_question:
  pm_kisan.e_kyc: वाई सी, kyc
  pm_kisan.next_instalment: when instalment, when installment, when money, kist kab, किस्त कब, தவணை எப்போது, कब आएगा, कब आएगी, kab aayega, kab aayegi, எப்ப வரும், காசு எப்ப, பணம் எப்ப, paisa kab, पैसा कब
  pm_kisan.missing_instalment: not received, not come, didnt come, hasnt come, didnt get, stopped, nahi aaya, nahi aayi, nahi mila, नहीं आया, नहीं आई, नहीं मिला, नहीं मिली, रुक गया, रुक गई, வரல, வரவில்லை, ஏறல, varala, land seeding, pending, problem payment, rejected
  crop_insurance.claim_status: not received, not come, hasnt come, nahi aaya, nahi mila, नहीं आया, नहीं मिला, வரல, வரவில்லை, varala
  crop_insurance.report_loss: damage, destroyed, ruined, flood, hail, kharab, nuksan, barbad, खराब, नुकसान, बर्बाद, சேதம், நஷ்டம், அழிந்து, claim, क्लेम, ओले, கிளைம்

# The form in which a crop is sold, as in prices/commodities.py.
form:
  green: green, raw, hara, hari, हरा, कच्चा, பச்சை, pachai, வாழைக்காய்
  dry: dry, red, lal, sukhi, लाल, सूखा, வற்றல், காய்ந்த, vathal
  basmati: basmati, बासमती, பாஸ்மதி
  kabuli: kabuli, काबुली
  copra: copra, खोपरा, கொப்பரை, kopparai
  lemon: lemon, lime, nimbu, नींबू, எலுமிச்சை
  orange: orange, santra, संतरा, ஆரஞ்சு
  sweet_lime: sweet lime, mosambi, मौसंबी, சாத்துக்குடி
  kinnow: kinnow, किन्नू

# In a question about schemes, these point to the scheme that pays for them.
subsidized_item:
  kisan_credit_card: kisan card, किसान कार्ड
  micro_irrigation: drip, sprinkler, rain gun, irrigation, fawara, favvara, ड्रिप, स्प्रिंकलर, फव्वारा, टपक, சொட்டு நீர், தெளிப்பு நீர், sottu neer
  water_source_subsidy: borewell, tubewell, well, kuan, boring, pond, pump, pipe, pipeline, pump set, diggi, talab, nalkoop, बोरिंग, नलकूप, ट्यूबवेल, तालाब, कुआँ, पाइप, கிணறு, ஆழ்துளை, குட்டை, bore
  machinery_subsidy: machine, equipment, implement, sprayer, harvester, reaper, plough, weeder, baler, seeder, leveller, chaff cutter, drone, seed drill, cultivator, yantra, यंत्र, मशीन, இயந்திரம், கருவி, rotavator, सीडर, ड्रिल, रोटावेटर, रीपर, बेलर, ड्रोन, कल्टीवेटर, ரோட்டவேட்டர், டில்லர், ட்ரோன்
  soil_health_card: soil
  seed_subsidy: seed, beej, बीज, விதை, vithai, vidhai
  horticulture_subsidy: horticulture, orchard, greenhouse, vegetable, bagwani, बागवानी, தோட்டக்கலை
  crop_insurance: insure, premium, इंश्योरेंस, இன்சூரன்ஸ், kaapeedu, kappeedu
  pm_kisan: instalment, installment, kist, किस्त, किश्त, தவணை, kyc, ekyc, केवाईसी, கேஒய்சி

soil_feel:
  dry: dry, dusty, hard, crumbles, crumbly, falls apart, fell apart, sukhi, sukha, सूखी, सूखा, सूख गई, बिखर*, भुरभुरी, காஞ்ச*, காய்ந்*, வறண்*, உதிரு*, kanju, kaanju, kanjirukku
  drying: drying, slightly moist, little moist, bit dry, slightly dry, slightly damp, cracks, sukh rahi, halki nami, thodi nami, सूख रही, सूखने, हल्की नमी, थोड़ी नमी, नमी कम, कम नमी, காயுது, காய்கிறது, லேசா ஈரம், கொஞ்சம் ஈரம், ஈரம் கம்மி
  moist: moist, damp, moisture, forms a ball, makes a ball, nam, nami, नम, नमी, लड्डू बन, ஈரம், ஈரமா*, eeram, eerama
  wet: wet, muddy, soaked, sticky, gili, geeli, gila, गीली, गीला, कीचड़, சேறு, சேறா*, சொதசொத*, சகதி*, chipak, चिपक*, ஒட்டுது
rain_size:
  light: light, lightly, little, drizzle, drizzled, halki, thodi, हल्की, थोड़ी, बूंदाबांदी, லேசா*, தூறல், கொஞ்சம், lesa
  good: moderate, medium, good, well, theek thak, achhi, अच्छी, ठीक ठाक, मध्यम, நல்ல, நல்லா, மிதமான, சுமார*, nalla
  heavy: heavy, heavily, lot, tez, bhari, khoob, भारी, तेज, खूब, जोरदार, கன, கனமழை, பலத்த, செம
language:
  en: english, angrezi, इंग्लिश, अंग्रेजी, ஆங்கிலம், இங்கிலீஷ்*, இங்லீஷ்*
  hi: hindi, हिंदी, हिन्दी, இந்தி, ஹிந்தி
  ta: tamil, tamizh, thamizh, तमिल, தமிழ்
negation:
  # English puts it before what it denies, and Hindi and Tamil after.
  before: no, not, without, isnt, wasnt, neither, nor
  after: nahi, nahin, nhi, nai, नहीं, नही, कोनी, இல்லை, இல்ல, இல்லீங்க, அல்ல, கிடையாது, illa, illai, ila
plant_part:
  part: leaf, root, stem, flower, fruit, bud, shoot, pod, plant, tip, ear, panicle, patta, patti, pattiyan, jad, phool, ful, phal, fal, bali, baur, paudha, ped, पत्ता, पत्ती, जड़, तना, फूल, फल, फली, बाली, बौर, पौधा, पेड़, இலை, எல, வேர், வேரு, தண்டு, பூ, காய், பிஞ்சு, ஓலை, நுனி, மொட்டு, குருத்து, செடி, ilai, chedi
# One word that suggests a symptom, where the sentence describes none more fully.
symptom_hint:
  yellow_leaves: yellow, pale, pila, peela, pele, पीला, மஞ்சளா*, வெளிறி*, manjala
  black_spots: black, kala, काला, கருப்பா*, karuppa
  brown_spots: brown, bhura, भूरा, பழுப்பு
  red_leaves: reddish, लाल, சிவப்பா*, செவப்பா*
  leaf_spots: spot, blotch, dhabba, daag, धब्बा, दाग, புள்ளி
  leaf_curl: curl, shrink, mud, mur, sikur, sukad, मुड़, सिकुड़, சுருண்*, சுருங்*
  leaf_drying: burn, scorch, jhulas, जल रहे, जल रही, கருக*, கருகி*
  wilting: wilting, wither, droop, murjha, मुरझा, வாடு*, வாடி*
  plant_death: dying, sookh, sukh, सूख, காஞ்சு*, suk
  leaf_holes: hole, ched, छेद, ஓட்டை
  root_rot: rot, rotten, rotting, sad, sadan, galan, gal, सड़, गल, அழுக*
  fruit_drop: drop, fall, fallen, shed, shedding, jhad, jhar, gir, झड़, உதிர்*, கொட்டு*, கொட்டி*
  fruit_cracking: crack, फट, வெடி*
  white_powder: powder, पाउडर
problem:
  waterlogging: standing water, water is standing, pani khada, पानी खड़ा, தண்ணி தேங்கி
  nitrogen_deficiency: n deficiency
topic:
  manganese_nutrition: manganese, मैंगनीज, मैगनीज, मैग्नीज, மாங்கனீசு, மாங்கனீஸ்
crop:
  jasmine: malli mottu, malli poo, gundu malli, மல்லி மொட்டு, மல்லி பூ
# The colour of a soil is no symptom.
soil_type:
  black: black soil, kali mitti, काली मिट्टी, kali zameen, काली जमीन
  red: red soil, lal mitti, लाल मिट्टी
  yellow: pili mitti, पीली मिट्टी
