# Synonyms across the three languages. A concept decides nothing by itself: it is one more feature,
# whose weight the classifier learns, so that one example also teaches its synonyms.
concept:
  water: water, watering, irrigate, irrigation, pani, paani, sinchai, sichai, पानी, सिंचाई, सींच, தண்ணீர், தண்ணி, நீர், பாசனம், நீர்ப்பாசனம், thanni, thanneer, pasanam
  pump: pump, motor, tubewell, tube well, borewell, valve, पंप, मोटर, ट्यूबवेल, बोरिंग, மோட்டார், பம்ப், பம்பு
  health: health, healthy, condition, vigour, vigor, stress, greenness, greenery, sehat, halat, haal, hariyali, सेहत, हालत, हाल, स्वास्थ्य, स्वस्थ, हरियाली, ஆரோக்கியம், செழிப்பு, பசுமை, arokiyam
  satellite: satellite, ndvi, ndwi, ndre, evi, savi, imagery, remote sensing, vegetation index, सैटेलाइट, सेटेलाइट, उपग्रह, एनडीवीआई, செயற்கைக்கோள், செயற்கைகோள், சாட்டிலைட்
  growth: growth, development, tiller, tillering, branching, tonic, hormone, regulator, promoter, pgr, badhwar, badwar, badhvar, vridhi, vriddhi, vikas, futav, kalle, बढ़वार, वृद्धि, विकास, फुटाव, कल्ले, வளர்ச்சி, valarchi
  weather: weather, forecast, climate, temperature, frost, fog, hail, hailstorm, cold, heat wave, drizzle, thunderstorm, mausam, mosam, mousam, tapman, thand, kohra, मौसम, तापमान, पाला, ठंड, सर्दी, कोहरा, ओले, धूप, வானிலை, வெப்பநிலை, வெப்பம், வெயில், பனி, குளிர், vaanilai, veyil
  spray: spray, sprayer, chidkav, chhidkav, chidkaw, स्प्रे, छिड़काव, छिड़क, छिड़कें, छिड़कूँ, தெளிக்க, தெளிக்கலாமா, தெளிக்கலாம், தெளிப்பு, அடிக்கலாமா, ஸ்ப்ரே, adikkalama, thelikkalama
  medicine: medicine, pesticide, insecticide, fungicide, chemical, dawa, dawai, dava, keetnashak, दवा, दवाई, कीटनाशक, மருந்து, பூச்சிக்கொல்லி, marundhu, marunthu
  attack: pest, insect, disease, attack, infestation, infection, incidence, plant protection, borer, worm, fly, bug, beetle, hopper, moth, larva, virus, keet, kit, keeda, kida, rog, bimari, prakop, कीट, कीड़ा, रोग, बीमारी, प्रकोप, பூச்சி, புழு, நோய், வண்டு, தாக்குதல், poochi, puzhu, noi
  plant_part: leaf, root, stem, flower, fruit, bud, shoot, patta, patti, jad, phool, phal, fal, पत्ता, जड़, तना, फूल, फल, இலை, வேர், தண்டு, பூ, காய், பிஞ்சு, ஓலை, ilai
  damage: yellow, brown, red, pale, spot, curl, dry, drop, fall, shed, shedding, crack, rotting, wilting, wither, dying, burn, hole, shrink, pila, peela, sukh, murjha, jhad, gir, sad, पीला, भूरा, धब्बा, दाग, सूख, मुरझा, झड़, गिर, सड़, मुड़, सिकुड़, மஞ்சளாக, மஞ்சளா, புள்ளி, வாடு, வாடி, உதிர், சுருண்டு, அழுகு, கருகு, காய்ந்து, manjala
  fertilizer: fertilizer, fertiliser, fertilization, fert, fertigation, manure, manuring, compost, nutrient, nutrition, micronutrient, npk, nitrogen, phosphorus, potassium, zinc, sulphur, boron, gypsum, ssp, fym, khad, khaad, urvarak, poshak, खाद, उर्वरक, पोषक, जिंक, सल्फर, உரம், உர, உரமிட, சத்து, எரு, அடியுரம், மேலுரம், uram
  weed: weed, weedicide, herbicide, grass, sedge, hoeing, kharpatwar, kharpatvar, ghas, ghaas, nirai, nindai, खरपतवार, खरपतवारनाशी, घास, निराई, களை, களைக்கொல்லி, புல், கோரை, kalai, kalaikolli
  sowing: sow, sown, planting, transplant, buvai, buwai, buai, bijai, bone, boye, ropai, बुवाई, बुआई, बिजाई, बो, बोने, बोएँ, बोऊँ, बोया, बोई, रोपाई, விதைக்க, விதைக்கலாம், விதைக்கலாமா, விதைப்பு, நடவு, நடலாம், பட்டம், nadavu, pattam
  variety: variety, hybrid, cultivar, kism, kisme, kisam, prajati, किस्म, प्रजाति, वैरायटी, हाइब्रिड, ரகம், இரகம், ragam, rakam
  seed: seed, seedling, sapling, beej, bij, बीज, விதை, vidhai, vithai
  harvest: harvest, ripe, mature, maturity, cut, picking, digging, threshing, katai, khudai, tudai, कटाई, काट, खुदाई, उखाड़, तुड़ाई, तोड़, चुनाई, पक, அறுவடை, அறுக்க, வெட்ட, பறிக்க, aruvadai
  price: price, rate, sell, market, mandi, apmc, trader, quintal, bhav, bhaav, bhaw, daam, kimat, भाव, दाम, कीमत, रेट, मंडी, बाज़ार, बिक, बेच, मूल्य, விலை, சந்தை, ரேட், மார்க்கெட், விற்க, vilai
  scheme: scheme, subsidy, loan, insurance, insure, instalment, installment, compensation, pension, beneficiary, government, yojana, yojna, anudan, chhut, bima, kist, karj, योजना, सब्सिडी, अनुदान, छूट, बीमा, किस्त, कर्ज़, लोन, ऋण, मुआवज़ा, திட்டம், மானியம், காப்பீடு, இன்சூரன்ஸ், கடன், தவணை, இழப்பீடு, நிவாரணம், maaniyam, thittam, kadan
  livestock: cow, buffalo, cattle, calf, goat, sheep, pig, poultry, hen, chicken, fish, fishery, dairy, milk, livestock, veterinary, husbandry, dog, gaay, gay, gai, gabhin, bachda, bhains, bakri, murgi, machli, pashu, doodh, गाय, भैंस, बछड़ा, बकरी, मुर्गी, मछली, पशु, दूध, மாடு, மாட்டுக்கு, பசு, ஆடு, ஆட்டுக்கு, கோழி, மீன், கால்நடை, maadu, aadu, kozhi
  office: office, officer, department, address, contact number, phone number, kvk, kendra, university, training, mela, exhibition, adhikari, karyalay, prashikshan, अधिकारी, दफ्तर, कार्यालय, विभाग, प्रशिक्षण, ट्रेनिंग, அலுவலர், அலுவலகம், முகவரி, பயிற்சி
  time: when, time, date, month, period, season, kab, samay, mahina, कब, समय, वक्त, महीना, எப்போது, எப்போ, எப்ப, எப்பொழுது, நேரம், மாதம், பருவம், eppo, eppa
