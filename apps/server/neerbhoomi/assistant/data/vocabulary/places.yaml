field_word:
  field: field, plot, farm, side, khet, खेत, प्लॉट, प्लाट, फील्ड, साइड, வயல், தோட்டம், காடு, நிலம், பிளாட், ப்ளாட், ஃபீல்டு, பீல்டு, சைடு, சைட், பக்கம், vayal, thottam
# A field that is named after one of these is also found by its translation.
landmark:
  canal: canal, nahar, नहर, कैनाल, कनाल, केनाल, வாய்க்கால், வாய்க்கா, கால்வாய், கெனால், கனால், கேனல், vaikkal
  river: river, nadi, नदी, दरिया, रिवर, ஆற்று, ஆத்து, ஆற்றங்கரை, ஆத்தங்கரை, ஆத்தோர, ரிவர், aathu
  well: well, kuan, kue, kuen, कुआँ, कुएँ, कुए, वेल, கிணறு, கிணற்று, கிணத்து, கெணத்து, கிணத்தடி, வெல், kinathu
  road: road, sadak, सड़क, रोड, சாலை, ரோடு, ரோட்டு
  pond: pond, talab, तालाब, குளம், குளத்து
  home: home, house, ghar, घर, வீடு, வீட்டு
  north: north, uttar, उत्तर, नॉर्थ, வடக்கு
  south: south, dakshin, दक्षिण, साउथ, தெற்கு
  east: east, purab, पूरब, पूर्व, கிழக்கு
  west: west, paschim, पश्चिम, மேற்கு
state:
  Andhra Pradesh: andhra pradesh, andhra, आंध्र, आंध्र प्रदेश, ஆந்திரா
  Assam: assam, असम, அசாம்
  Bihar: bihar, बिहार, பீகார்
  Chhattisgarh: chhattisgarh, chattisgarh, छत्तीसगढ़
  Gujarat: gujarat, gujrat, गुजरात, குஜராத்
  Haryana: haryana, हरियाणा, ஹரியானா
  Himachal Pradesh: himachal pradesh, himachal, हिमाचल, हिमाचल प्रदेश
  Jammu and Kashmir: kashmir, jammu, कश्मीर, जम्मू
  Jharkhand: jharkhand, झारखंड
  Karnataka: karnataka, कर्नाटक, கர்நாடகா
  Kerala: kerala, केरल, கேரளா
  Madhya Pradesh: madhya pradesh, mp, m p, मध्य प्रदेश, एमपी, மத்தியப் பிரதேசம்
  Maharashtra: maharashtra, महाराष्ट्र, மகாராஷ்டிரா
  Odisha: odisha, orissa, ओडिशा, उड़ीसा
  Puducherry: puducherry, pondicherry, புதுச்சேரி
  Punjab: punjab, पंजाब, பஞ்சாப்
  Rajasthan: rajasthan, राजस्थान, ராஜஸ்தான்
  Tamil Nadu: tamil nadu, तमिल नाडु, தமிழ் நாடு, தமிழ்நாட், தமிழகம்
  Telangana: telangana, तेलंगाना, தெலங்கானா
  Tripura: tripura, त्रिपुरा
  Uttar Pradesh: uttar pradesh, in up, up me, u p, उत्तर प्रदेश, यूपी, உத்தரப் பிரதேசம்
  Uttarakhand: uttarakhand, उत्तराखंड
  West Bengal: west bengal, पश्चिम बंगाल, बंगाल
