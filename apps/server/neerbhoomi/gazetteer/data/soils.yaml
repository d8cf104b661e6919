# The commonest farm soil of each state, and the districts that differ from it.
# Model-written from general geography; not reviewed by a soil scientist.
# States and districts are spelled as in places.csv.xz.
Andaman and Nicobar Islands: { default: loamy }
Andhra Pradesh:
  default: red
  districts:
    alluvial: [East Godavari, Kakinada, Konaseema, Krishna, West Godavari]
    black: [Bapatla, Guntur, Kurnool, Nandyal, NTR, Palnadu]
Arunachal Pradesh: { default: loamy }
Assam:
  default: alluvial
  districts:
    red: [Dima Hasao, Karbi Anglong, West Karbi Anglong]
Bihar: { default: alluvial }
Chandigarh: { default: alluvial }
Chhattisgarh:
  default: red
  districts:
    black: [Bemetara, Durg, Kabirdham, Mungeli]
Dadra and Nagar Haveli and Daman and Diu: { default: black }
Delhi: { default: alluvial }
Goa: { default: laterite }
Gujarat:
  default: black
  districts:
    alluvial: [Anand, Gandhinagar, Kheda, Mahesana]
    loamy: [Arvalli, Dohad, Mahisagar, Panch Mahals, Sabar Kantha]
    sandy: [Banas Kantha, Kachchh, Patan]
Haryana:
  default: alluvial
  districts:
    sandy: [Bhiwani, Charki Dadri, Mahendragarh, Rewari]
Himachal Pradesh: { default: loamy }
Jammu and Kashmir:
  default: loamy
  districts:
    alluvial: [Jammu, Kathua, Samba]
Jharkhand:
  default: red
  districts:
    alluvial: [Sahebganj]
Karnataka:
  default: red
  districts:
    black: [Bagalkot, Ballari, Belagavi, Bidar, Dharwad, Gadag, Kalaburagi, Raichur, Vijayapura, Yadgir]
    laterite: [Dakshina Kannada, Kodagu, Shivamogga, Udupi, Uttara Kannada]
Kerala:
  default: laterite
  districts:
    alluvial: [Alappuzha]
Ladakh: { default: sandy }
Lakshadweep: { default: sandy }
Madhya Pradesh:
  default: black
  districts:
    alluvial: [Bhind, Datia, Gwalior, Morena, Sheopur]
    red: [Anuppur, Balaghat, Dindori, Mandla, Niwari, Shahdol, Sidhi, Singrauli, Tikamgarh, Umaria]
Maharashtra:
  default: black
  districts:
    laterite: [Raigad, Ratnagiri, Sindhudurg]
    red: [Bhandara, Gadchiroli, Gondia]
Manipur:
  default: red
  districts:
    clay: [Bishnupur, Imphal East, Imphal West, Kakching, Thoubal]
Meghalaya: { default: red }
Mizoram: { default: red }
Nagaland: { default: red }
Odisha:
  default: red
  districts:
    alluvial: [Baleshwar, Bhadrak, Cuttack, Jagatsinghapur, Jajapur, Kendrapara, Puri]
    laterite: [Khordha, Nayagarh]
Puducherry:
  default: alluvial
  districts:
    laterite: [Mahe]
Punjab: { default: alluvial }
Rajasthan:
  default: sandy
  districts:
    alluvial: [Alwar, Bharatpur, Dausa, Dholpur, Ganganagar, Hanumangarh, Karauli, Sawai Madhopur, Tonk]
    black: [Baran, Bundi, Chittorgarh, Jhalawar, Kota, Pratapgarh]
    loamy: [Ajmer, Bhilwara, Pali, Rajsamand, Sirohi]
    red: [Banswara, Dungarpur, Udaipur]
Sikkim: { default: loamy }
Tamil Nadu:
  default: red
  districts:
    alluvial: [Chennai, Cuddalore, Mayiladuthurai, Nagapattinam, Thanjavur, Thiruvarur]
    black: [Perambalur, Tuticorin, Virudhunagar]
    clay: [Ramanathapuram]
    laterite: [Nilgiris]
Telangana:
  default: red
  districts:
    black: [Adilabad, Kamareddy, Kumuram Bheem Asifabad, Mancherial, Nirmal, Nizamabad, Sangareddy]
Tripura: { default: red }
Uttar Pradesh:
  default: alluvial
  districts:
    black: [Banda, Hamirpur, Jalaun, Mahoba]
    red: [Chitrakoot, Jhansi, Lalitpur, Mirzapur, Sonbhadra]
Uttarakhand:
  default: loamy
  districts:
    alluvial: [Dehradun, Haridwar, Udam Singh Nagar]
West Bengal:
  default: alluvial
  districts:
    clay: [24 Paraganas South]
    laterite: [Bankura, Birbhum, Jhargram, Paschim Bardhaman]
    loamy: [Darjeeling, Kalimpong]
    red: [Purulia]
